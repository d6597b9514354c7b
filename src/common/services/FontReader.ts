import type { FONT_ASSETS } from '../constants/fonts';

export type FontName = keyof typeof FONT_ASSETS;

export interface FontReader {
  /** Resolves to the content of a bundled TrueType file. */
  readBase64(fontName: FontName): Promise<string>;
}
