import assert from 'node:assert/strict';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, describe, it } from 'node:test';

import { preProcessFile } from 'typescript';

import {
  buildServer,
  exportApp,
  listDevPackageDirectories,
  PLATFORMS,
  readAppBundle,
  readServerModules,
} from './builds';
import { findTestCredentials } from './testCredentials';

const MAX_BYTECODE_BYTES = 6_000_000;
const PRODUCTION_MODULE_PATH = /^(index\.ts$|src\/|assets\/|node_modules\/)/;

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'frostline-release-'));
const appDirectory = path.join(outputDirectory, 'app');
const serverDirectory = path.join(outputDirectory, 'server');

exportApp(appDirectory);
buildServer(serverDirectory);

after(() => rmSync(outputDirectory, { recursive: true }));

function filterDevPackagePaths(modulePaths: string[], lockFilePath: string): string[] {
  const directories = listDevPackageDirectories(lockFilePath);
  return modulePaths.filter(modulePath =>
    directories.some(directory => `${modulePath}/`.startsWith(`${directory}/`))
  );
}

for (const platform of PLATFORMS) {
  describe(`the ${platform} bundle`, () => {
    const { bytecode, modulePaths } = readAppBundle(appDirectory, platform);

    it('contains the production entry', () => {
      assert.ok(modulePaths.includes('index.ts'));
    });

    it('contains no project file from outside src/ and assets/', () => {
      const otherPaths = modulePaths.filter(modulePath => !PRODUCTION_MODULE_PATH.test(modulePath));
      assert.deepEqual(otherPaths, []);
    });

    it('contains no dev dependency', () => {
      assert.deepEqual(filterDevPackagePaths(modulePaths, 'package-lock.json'), []);
    });

    it('contains no test credential', () => {
      assert.deepEqual(findTestCredentials(bytecode), []);
    });

    it('is at most 6 MB of Hermes bytecode', context => {
      context.diagnostic(`${bytecode.length} bytes`);
      assert.ok(bytecode.length <= MAX_BYTECODE_BYTES, `The bytecode is ${bytecode.length} bytes`);
    });
  });
}

describe('the server build', () => {
  const modules = readServerModules(serverDirectory);
  const sourcePaths = modules.map(({ sourcePath }) => sourcePath);

  it('contains the production entry', () => {
    assert.ok(sourcePaths.includes('src/main.ts'));
  });

  it('contains no file from outside src/', () => {
    const otherPaths = sourcePaths.filter(sourcePath => !sourcePath.startsWith('src/'));
    assert.deepEqual(otherPaths, []);
  });

  it('imports no dev dependency', () => {
    const importedPaths = modules
      .flatMap(({ code }) => preProcessFile(code).importedFiles)
      .map(({ fileName }) => `node_modules/${fileName}`);
    assert.deepEqual(filterDevPackagePaths(importedPaths, 'server/package-lock.json'), []);
  });

  it('contains no test credential', () => {
    const content = Buffer.from(modules.map(({ code }) => code).join('\n'));
    assert.deepEqual(findTestCredentials(content), []);
  });
});

describe('filterDevPackagePaths', () => {
  it('keeps the modules of dev dependencies and no others', () => {
    const devPath = 'node_modules/axios-mock-adapter/src/index.js';
    const modulePaths = ['node_modules/axios/index.js', devPath];
    assert.deepEqual(filterDevPackagePaths(modulePaths, 'package-lock.json'), [devPath]);
  });
});

describe('findTestCredentials', () => {
  it('finds the demo password in the file that defines it', () => {
    const content = readFileSync('server/dev/demo/demoFleet.ts');
    assert.ok(findTestCredentials(content).includes('frostline-demo'));
  });
});
