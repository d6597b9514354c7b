export const FONT_FAMILIES = {
  latin: { regular: 'Roboto_400Regular', medium: 'Roboto_500Medium', bold: 'Roboto_700Bold' },
  arabic: {
    regular: 'NotoSansArabic_400Regular',
    medium: 'NotoSansArabic_500Medium',
    bold: 'NotoSansArabic_700Bold',
  },
} as const;

export type Script = keyof typeof FONT_FAMILIES;

export type FontWeight = keyof (typeof FONT_FAMILIES)[Script];

interface TextVariantStyle {
  fontSize: number;
  lineHeight: number;
  weight: FontWeight;
  /** Upper bound of the system text scale. Large variants are already legible and scale less. */
  maxScale: number;
}

export const TEXT_VARIANTS = {
  hero: { fontSize: 64, lineHeight: 70, weight: 'bold', maxScale: 1.15 },
  value: { fontSize: 38, lineHeight: 44, weight: 'bold', maxScale: 1.3 },
  title: { fontSize: 26, lineHeight: 32, weight: 'bold', maxScale: 1.4 },
  headline: { fontSize: 22, lineHeight: 28, weight: 'medium', maxScale: 1.5 },
  section: { fontSize: 18, lineHeight: 24, weight: 'medium', maxScale: 1.8 },
  label: { fontSize: 16, lineHeight: 22, weight: 'medium', maxScale: 2 },
  body: { fontSize: 15, lineHeight: 21, weight: 'regular', maxScale: 2 },
  control: { fontSize: 14, lineHeight: 20, weight: 'medium', maxScale: 2 },
  /** For headers and footers, which do not scroll and must leave room for the content. */
  barCaption: { fontSize: 13, lineHeight: 18, weight: 'regular', maxScale: 1.3 },
  caption: { fontSize: 12.5, lineHeight: 17, weight: 'regular', maxScale: 2 },
  micro: { fontSize: 11, lineHeight: 14, weight: 'medium', maxScale: 1.3 },
} as const satisfies Record<string, TextVariantStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** Line height over font size. Below it, phones clip Arabic ascenders and diacritics. */
export const ARABIC_LINE_HEIGHT_RATIO = 1.55;

const ARABIC_CHARACTER = /[\u0600-\u06FF]/;

/** Roboto has no Arabic glyphs, while Noto Sans Arabic has Latin ones, so mixed text is Arabic. */
export function detectScript(text: string): Script {
  return ARABIC_CHARACTER.test(text) ? 'arabic' : 'latin';
}
