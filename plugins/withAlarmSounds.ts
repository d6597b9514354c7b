import { copyFile, mkdir } from 'node:fs/promises';
import path from 'node:path';

import {
  type ConfigPlugin,
  IOSConfig,
  withDangerousMod,
  withPlugins,
  withXcodeProject,
} from 'expo/config-plugins';

const withAndroidSound: ConfigPlugin = config =>
  withDangerousMod(config, [
    'android',
    async modConfig => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      const outputDirectory = path.join(platformProjectRoot, 'app/src/main/res/raw');
      await mkdir(outputDirectory, { recursive: true });
      await copyFile(
        path.join(projectRoot, 'assets/sounds/android/alarm.ogg'),
        path.join(outputDirectory, 'alarm.ogg')
      );
      return modConfig;
    },
  ]);

const withIosSound: ConfigPlugin = config =>
  withXcodeProject(config, async modConfig => {
    const { projectRoot, platformProjectRoot } = modConfig.modRequest;
    const groupName = IOSConfig.XcodeUtils.getProjectName(projectRoot);
    const filepath = `${groupName}/alarm.wav`;
    await copyFile(
      path.join(projectRoot, 'assets/sounds/ios/alarm.wav'),
      path.join(platformProjectRoot, filepath)
    );
    IOSConfig.XcodeUtils.addResourceFileToGroup({
      filepath,
      groupName,
      isBuildFile: true,
      project: modConfig.modResults,
    });
    return modConfig;
  });

/** Bundles one sound per platform; expo-notifications' `sounds` option copies each file to both. */
const withAlarmSounds: ConfigPlugin = config =>
  withPlugins(config, [withAndroidSound, withIosSound]);

export default withAlarmSounds;
