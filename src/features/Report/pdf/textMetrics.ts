// The pages are laid out before any browser engine has measured the text, so every width here is
// an upper bound for the bold faces of the embedded fonts and for the system's fallback fonts.

const WIDTHS_EM: [characters: RegExp, widthEm: number][] = [
  [/[\u064B-\u0652\u2066-\u2069]/, 0],
  [/[ \u00A0.,:;'!|ijlI]/, 0.3],
  [/[frt()·اأإآ،-]/, 0.42],
  [/[mwMW@%…—]/, 1],
  [/[a-z0-9−°]/, 0.59],
  [/[ -~–]/, 0.73],
  [/[دذرزوؤةء↑↓]/, 0.6],
  [/[سشصض]/, 1.4],
  [/[\u0600-\u06FF]/, 0.8],
  // Arabic ligatures of whole words.
  [/[\uFDF0-\uFDFF]/, 9],
];

/** Ideographs and emoji. */
const FALLBACK_WIDTH_EM = 1.4;

/** Covers the differences between WebKit's and Android's text shaping. */
const ENGINE_TOLERANCE = 1.03;

const widthEmByCharacter = new Map<string, number>();

function getWidthEm(character: string): number {
  let widthEm = widthEmByCharacter.get(character);
  if (widthEm === undefined) {
    widthEm = WIDTHS_EM.find(([pattern]) => pattern.test(character))?.[1] ?? FALLBACK_WIDTH_EM;
    widthEmByCharacter.set(character, widthEm);
  }
  return widthEm;
}

export function estimateTextWidth(text: string, fontSize: number): number {
  let widthEm = 0;
  for (const character of text) widthEm += getWidthEm(character);
  return widthEm * fontSize * ENGINE_TOLERANCE;
}

/** Wraps at spaces, and inside a word that is wider than a line, like `overflow-wrap`. */
export function estimateLineCount(text: string, fontSize: number, lineWidth: number): number {
  const spaceWidth = estimateTextWidth(' ', fontSize);
  let lineCount = 1;
  let usedWidth = 0;

  function appendWidth(width: number): void {
    if (usedWidth > 0 && usedWidth + width > lineWidth) {
      lineCount += 1;
      usedWidth = 0;
    }
    usedWidth += width;
  }

  for (const word of text.split(/[ \t\r\n]+/)) {
    const wordWidth = estimateTextWidth(word, fontSize);
    appendWidth(wordWidth);
    if (wordWidth > lineWidth) {
      usedWidth = 0;
      for (const character of word) appendWidth(estimateTextWidth(character, fontSize));
    }
    usedWidth += spaceWidth;
  }
  return lineCount;
}
