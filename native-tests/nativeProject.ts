import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets', 'modules', 'plugins'];

const DEFAULT_BUILD_SETTINGS = {
  APPLICATION_ID: undefined,
  GOOGLE_SERVICES_FILE: undefined,
  IOS_CRITICAL_ALERTS: undefined,
};

interface AutolinkedAndroidProjects {
  configuration: { buildFromSource: string[] };
  modules: { projects: { name: string; sourceDir: string; modules: { classifier: string }[] }[] }[];
}

interface ReactNativeConfig {
  dependencies: Record<string, { platforms: { android: { sourceDir: string } | null } }>;
}

function runCli(args: string[], cwd: string, buildSettings: Record<string, string> = {}): string {
  return execFileSync('npx', ['--no-install', ...args], {
    cwd,
    encoding: 'utf8',
    env: {
      ...process.env,
      ...DEFAULT_BUILD_SETTINGS,
      ...buildSettings,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
  });
}

/** Runs `expo prebuild` on a temporary copy of the project and returns the copy's directory. */
export function prebuildProject(buildSettings: Record<string, string> = {}): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'frostline-prebuild-'));
  for (const input of PREBUILD_INPUTS) {
    cpSync(input, path.join(directory, input), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(directory, 'node_modules'));
  writeFileSync(path.join(directory, 'google-services.json'), '{}');
  runCli(['expo', 'prebuild', '--no-install'], directory, buildSettings);
  return directory;
}

export function readProjectFile(directory: string, relativePath: string): string {
  return readFileSync(path.join(directory, relativePath), 'utf8');
}

export function resolveExpoModules(): AutolinkedAndroidProjects {
  const args = ['expo-modules-autolinking', 'resolve', '--platform', 'android', '--json'];
  return JSON.parse(runCli(args, '.'));
}

/** The Gradle project directory of each Expo module and React Native library that a build links. */
export function listAndroidLibraryDirectories(): string[] {
  const args = ['expo-modules-autolinking', 'react-native-config', '-p', 'android', '--json'];
  const { dependencies }: ReactNativeConfig = JSON.parse(runCli(args, '.'));
  return [
    ...resolveExpoModules().modules.flatMap(({ projects }) => projects),
    ...Object.values(dependencies).flatMap(({ platforms }) => platforms.android ?? []),
  ].map(({ sourceDir }) => sourceDir);
}
