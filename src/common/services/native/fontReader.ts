import { readFile } from '@dr.pogodin/react-native-fs';
import { Asset } from 'expo-asset';

import { FONT_ASSETS } from '../../constants/fonts';
import type { FontReader } from '../FontReader';

export const fontReader: FontReader = {
  async readBase64(fontName) {
    // In an Android release build the font is a raw resource, which this copies to a file.
    const { localUri } = await Asset.fromModule(FONT_ASSETS[fontName]).downloadAsync();
    if (!localUri) throw new Error(`Font asset ${fontName} has no localUri`);
    return readFile(decodeURIComponent(localUri), 'base64');
  },
};
