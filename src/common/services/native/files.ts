import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';

import type { Files } from '../Files';

const getAbsolutePath = (path: string): string => `${DocumentDirectoryPath}/${path}`;

function createParentDirectory(path: string): Promise<void> {
  return mkdir(getAbsolutePath(path.slice(0, path.lastIndexOf('/') + 1)));
}

export const files: Files = {
  getUri: path => `file://${encodeURI(getAbsolutePath(path))}`,

  getSize: async path => (await stat(getAbsolutePath(path))).size,

  async writeText(path, text) {
    await createParentDirectory(path);
    await writeFile(getAbsolutePath(path), text, 'utf8');
  },

  async moveFile(sourceUri, path) {
    await createParentDirectory(path);
    // react-native-fs removes the scheme of a URI but does not decode it.
    await moveFile(decodeURIComponent(sourceUri), getAbsolutePath(path));
  },

  async removeDirectory(path) {
    if (await exists(getAbsolutePath(path))) await unlink(getAbsolutePath(path));
  },
};
