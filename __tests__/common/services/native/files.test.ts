import * as fileSystem from '@dr.pogodin/react-native-fs';

import { files } from '~/common/services/native/files';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/app/Documents',
  exists: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  stat: jest.fn(async () => ({ size: 412 })),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

it('gives an encoded file URI in the current documents directory', () => {
  expect(files.getUri('reports/1/باب.pdf')).toBe(
    'file:///app/Documents/reports/1/%D8%A8%D8%A7%D8%A8.pdf'
  );
});

it('writes UTF-8 into a directory that it creates', async () => {
  await files.writeText('reports/1/a.csv', 'text');

  expect(fileSystem.mkdir).toHaveBeenCalledWith('/app/Documents/reports/1/');
  expect(fileSystem.writeFile).toHaveBeenCalledWith(
    '/app/Documents/reports/1/a.csv',
    'text',
    'utf8'
  );
});

it('decodes the source URI of a move', async () => {
  await files.moveFile('file:///app/My%20Caches/x.pdf', 'reports/1/a.pdf');

  expect(fileSystem.moveFile).toHaveBeenCalledWith(
    'file:///app/My Caches/x.pdf',
    '/app/Documents/reports/1/a.pdf'
  );
});

it('reads the size of a file', async () => {
  expect(await files.getSize('reports/1/a.pdf')).toBe(412);
});

it('removes a directory that exists', async () => {
  jest.mocked(fileSystem.exists).mockResolvedValue(true);

  await files.removeDirectory('reports/1');

  expect(fileSystem.unlink).toHaveBeenCalledWith('/app/Documents/reports/1');
});

it('does not unlink a missing directory, which would reject', async () => {
  jest.mocked(fileSystem.exists).mockResolvedValue(false);

  await files.removeDirectory('reports/1');

  expect(fileSystem.unlink).not.toHaveBeenCalled();
});
