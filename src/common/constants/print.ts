// Tokens of the PDF. Lengths are CSS pixels, 96 to the inch.

/** A4 is 793.7 × 1122.5. A page of the full height spills onto a blank one through rounding. */
export const PAGE_SIZE = { width: 793, height: 1114 } as const;

export const PAGE_MARGIN = { top: 32, side: 40, bottom: 28 } as const;

export const CONTENT_WIDTH = PAGE_SIZE.width - 2 * PAGE_MARGIN.side;

/** Colour never carries meaning alone, and each pair that must differ also differs in grey. */
export const PRINT_COLORS = {
  paper: '#FFFFFF',
  ink: '#161C30',
  muted: '#525C78',
  rule: '#D3D8E4',
  fill: '#F0F2F7',
  line: '#14508F',
  band: '#E2F3EA',
  inRange: '#A6DCC0',
  below: '#3F86D0',
  danger: '#A3121F',
} as const;

interface PrintTextStyle {
  fontSize: number;
  lineHeight: number;
  isBold: boolean;
  color: keyof typeof PRINT_COLORS;
}

/** Android's WebView enlarges text below 8 px, and WebKit may do so below 9 px. */
export const PRINT_TEXT_STYLES = {
  title: { fontSize: 24, lineHeight: 34, isBold: true, color: 'ink' },
  verdict: { fontSize: 19, lineHeight: 28, isBold: true, color: 'ink' },
  heading: { fontSize: 14, lineHeight: 22, isBold: true, color: 'ink' },
  excursionHeading: { fontSize: 14, lineHeight: 22, isBold: true, color: 'danger' },
  lead: { fontSize: 12.5, lineHeight: 19, isBold: false, color: 'ink' },
  body: { fontSize: 11, lineHeight: 16, isBold: false, color: 'ink' },
  strong: { fontSize: 11, lineHeight: 16, isBold: true, color: 'ink' },
  excursion: { fontSize: 11, lineHeight: 16, isBold: true, color: 'danger' },
  caption: { fontSize: 9.5, lineHeight: 14, isBold: false, color: 'muted' },
  reading: { fontSize: 9, lineHeight: 13, isBold: false, color: 'ink' },
} as const satisfies Record<string, PrintTextStyle>;

export type PrintTextStyleName = keyof typeof PRINT_TEXT_STYLES;
