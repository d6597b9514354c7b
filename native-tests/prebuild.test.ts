import assert from 'node:assert/strict';
import { existsSync, readdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import { after, describe, it } from 'node:test';

import { AndroidConfig } from 'expo/config-plugins';
import { parseFile } from 'music-metadata';

import {
  listAndroidLibraryDirectories,
  prebuildProject,
  readProjectFile,
  resolveExpoModules,
} from './nativeProject';

const { readAndroidManifestAsync, getMainApplicationOrThrow } = AndroidConfig.Manifest;

const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const ANDROID_SOUND_DIRECTORY = 'android/app/src/main/res/raw';
const ENTITLEMENTS_PATH = 'ios/Frostline/Frostline.entitlements';

const defaultProject = prebuildProject();
const configuredProject = prebuildProject({
  GOOGLE_SERVICES_FILE: './google-services.json',
  IOS_CRITICAL_ALERTS: 'true',
});

after(() => {
  rmSync(defaultProject, { recursive: true });
  rmSync(configuredProject, { recursive: true });
});

async function getSoundSeconds(relativePath: string): Promise<number | undefined> {
  const { format } = await parseFile(path.join(defaultProject, relativePath), { duration: true });
  return format.duration;
}

/** Applies the manifest merger's rule: the union, less what the app marks `tools:node="remove"`. */
async function listMergedPermissions(): Promise<string[]> {
  const libraryManifestPaths = listAndroidLibraryDirectories()
    .map(directory => path.join(directory, 'src/main/AndroidManifest.xml'))
    .filter(existsSync);
  const manifests = await Promise.all(
    [path.join(defaultProject, MANIFEST_PATH), ...libraryManifestPaths].map(
      readAndroidManifestAsync
    )
  );
  const entries = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const names = new Set(entries.map(({ $ }) => $['android:name']));
  for (const { $ } of entries) {
    if ($['tools:node'] === 'remove') names.delete($['android:name']);
  }
  return [...names].sort();
}

async function readApplicationAttributes(): Promise<Record<string, string | undefined>> {
  const manifest = await readAndroidManifestAsync(path.join(defaultProject, MANIFEST_PATH));
  return getMainApplicationOrThrow(manifest).$;
}

function listPlistKeys(directory: string, relativePath: string): string[] {
  const matches = readProjectFile(directory, relativePath).matchAll(/(?<=<key>).+(?=<\/key>)/g);
  return [...matches].map(([key]) => key).sort();
}

describe('the generated Android project', () => {
  it('Acceptance check 4: the alarm channel has a sound that lasts 2 min', async () => {
    assert.equal(await getSoundSeconds(`${ANDROID_SOUND_DIRECTORY}/alarm.ogg`), 120);
  });

  it('Acceptance check 4: the alarm notifications module is linked', () => {
    assert.ok(
      listAndroidLibraryDirectories().includes(path.resolve('modules/alarm-notifications/android'))
    );
  });

  it('registers the class through which the app takes over foreground pushes', () => {
    const classNames = resolveExpoModules()
      .modules.flatMap(({ projects }) => projects)
      .flatMap(({ modules }) => modules.map(({ classifier }) => classifier));
    assert.ok(classNames.includes('app.frostline.alarmnotifications.AlarmNotificationsModule'));
  });

  it('builds expo-notifications from source, as the alarm notifications module requires', () => {
    assert.deepEqual(resolveExpoModules().configuration.buildFromSource, ['expo-notifications']);
  });

  it('contains no other sound', () => {
    const fileNames = readdirSync(path.join(defaultProject, ANDROID_SOUND_DIRECTORY));
    assert.deepEqual(fileNames, ['alarm.ogg']);
  });

  it('requests only the permissions that the app uses, library manifests included', async () => {
    assert.deepEqual(await listMergedPermissions(), [
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.INTERNET',
      'android.permission.MODIFY_AUDIO_SETTINGS',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.VIBRATE',
      'android.permission.WAKE_LOCK',
    ]);
  });

  it('disables backup', async () => {
    assert.equal((await readApplicationAttributes())['android:allowBackup'], 'false');
  });

  it('supports right-to-left layouts', async () => {
    assert.equal((await readApplicationAttributes())['android:supportsRtl'], 'true');
  });

  it('raises the AsyncStorage limit to 64 MB', () => {
    const properties = readProjectFile(defaultProject, 'android/gradle.properties');
    assert.match(properties, /^AsyncStorage_db_size_in_MB=64$/m);
  });

  it('applies the Firebase configuration when GOOGLE_SERVICES_FILE is set', () => {
    const buildScript = readProjectFile(configuredProject, 'android/app/build.gradle');
    assert.match(buildScript, /com\.google\.gms\.google-services/);
  });
});

describe('the generated iOS project', () => {
  it('Acceptance check 4: the alarm sound lasts 28 s, under the limit of 30 s', async () => {
    assert.equal(await getSoundSeconds('ios/Frostline/alarm.wav'), 28);
  });

  it('Acceptance check 4: the alarm sound is the only sound among the bundle resources', () => {
    const project = readProjectFile(defaultProject, 'ios/Frostline.xcodeproj/project.pbxproj');
    const soundNames = new Set(project.match(/[\w-]+\.(wav|ogg)(?= in Resources)/g));
    assert.deepEqual([...soundNames], ['alarm.wav']);
  });

  it('Acceptance check 4: the app is entitled to pushes and time-sensitive notifications', () => {
    assert.deepEqual(listPlistKeys(defaultProject, ENTITLEMENTS_PATH), [
      'aps-environment',
      'com.apple.developer.usernotifications.time-sensitive',
    ]);
  });

  it('Acceptance check 4: IOS_CRITICAL_ALERTS adds the critical alerts entitlement', () => {
    const keys = listPlistKeys(configuredProject, ENTITLEMENTS_PATH);
    assert.ok(keys.includes('com.apple.developer.usernotifications.critical-alerts'));
  });

  it("declares no background mode, and no usage but the development launcher's", () => {
    const keys = listPlistKeys(defaultProject, 'ios/Frostline/Info.plist');
    assert.deepEqual(
      keys.filter(key => /UsageDescription|UIBackgroundModes/.test(key)),
      ['NSLocalNetworkUsageDescription']
    );
  });

  it('declares Arabic, which enables right-to-left layouts', () => {
    const infoPlist = readProjectFile(defaultProject, 'ios/Frostline/Info.plist');
    assert.match(
      infoPlist,
      /CFBundleLocalizations<\/key>\s*<array>\s*<string>en<\/string>\s*<string>ar</
    );
  });
});
