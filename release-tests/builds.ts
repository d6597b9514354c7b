import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const PLATFORMS = ['android', 'ios'] as const;

export interface AppBundle {
  bytecode: Buffer;
  /** Relative to the project root. */
  modulePaths: string[];
}

export interface ServerModule {
  code: string;
  /** Relative to `server/`. */
  sourcePath: string;
}

function readJson<Value>(filePath: string): Value {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function readSourcePaths(generatedFilePath: string): string[] {
  return readJson<{ sources: string[] }>(`${generatedFilePath}.map`).sources;
}

export function exportApp(outputDirectory: string): void {
  // A source map also moves the debug information out of the bytecode, as a release build does.
  const args = ['--no-install', 'expo', 'export', '--source-maps', '--output-dir', outputDirectory];
  execFileSync('npx', args, {
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

export function readAppBundle(directory: string, platform: (typeof PLATFORMS)[number]): AppBundle {
  const { fileMetadata } = readJson<{ fileMetadata: Record<typeof platform, { bundle: string }> }>(
    path.join(directory, 'metadata.json')
  );
  const bundlePath = path.join(directory, fileMetadata[platform].bundle);
  return {
    bytecode: readFileSync(bundlePath),
    // Metro's own polyfills have virtual paths that start with NUL.
    modulePaths: readSourcePaths(bundlePath)
      .filter(sourcePath => !sourcePath.startsWith('\0'))
      .map(sourcePath => sourcePath.replace(/^\//, '')),
  };
}

export function buildServer(outputDirectory: string): void {
  const args = ['run', '--prefix', 'server', 'build', '--', '--outDir', outputDirectory];
  execFileSync('npm', args, { stdio: 'inherit' });
}

export function readServerModules(directory: string): ServerModule[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter(fileName => fileName.endsWith('.js'))
    .map(fileName => path.join(directory, fileName))
    .flatMap(filePath =>
      readSourcePaths(filePath).map(sourcePath => ({
        code: readFileSync(filePath, 'utf8'),
        sourcePath: path.relative('server', path.resolve(path.dirname(filePath), sourcePath)),
      }))
    );
}

/** The directories, such as `node_modules/jest`, that `npm ci --omit dev` does not install. */
export function listDevPackageDirectories(lockFilePath: string): string[] {
  const { packages } = readJson<{ packages: Record<string, { dev?: boolean }> }>(lockFilePath);
  return Object.keys(packages).filter(directory => packages[directory]?.dev);
}
