import { COLORS, TINTS, type ColorName, type Tone } from '~/common/constants/colors';

const MIN_CONTRAST_RATIO = 4.5;

function parseHexColor(color: string): number[] {
  return [1, 3, 5].map(index => parseInt(color.slice(index, index + 2), 16));
}

function blendTint(tint: string, background: number[]): number[] {
  const [red = 0, green = 0, blue = 0, alpha = 1] = tint.match(/[\d.]+/g)?.map(Number) ?? [];
  return [red, green, blue].map(
    (channel, index) => channel * alpha + (background[index] ?? 0) * (1 - alpha)
  );
}

/** WCAG 2 relative luminance. */
function getLuminance(channels: number[]): number {
  const [red = 0, green = 0, blue = 0] = channels
    .map(channel => channel / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(foreground: ColorName, background: number[]): number {
  const luminances = [parseHexColor(COLORS[foreground]), background].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TONES = Object.keys(TINTS) as Tone[];
const TEXT_COLORS: ColorName[] = ['text', 'textSecondary', ...TONES];
const BACKGROUNDS: ColorName[] = [
  'backgroundBottom',
  'bar',
  'surface',
  'surfaceSunken',
  'surfaceDanger',
  'sheet',
];

describe('colours', () => {
  it.each<[ColorName, ColorName]>([
    ...TEXT_COLORS.flatMap(text => BACKGROUNDS.map((name): [ColorName, ColorName] => [text, name])),
    ['onAccent', 'accent'],
    ['text', 'dangerFilled'],
    ['text', 'surfaceAlarm'],
    ['text', 'surfaceRaised'],
  ])('gives %s on %s a contrast of 4.5:1', (foreground, background) => {
    const ratio = getContrastRatio(foreground, parseHexColor(COLORS[background]));
    expect(ratio).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });

  it.each(TONES)('gives a %s badge on a card a contrast of 4.5:1', tone => {
    const ratio = getContrastRatio(tone, blendTint(TINTS[tone], parseHexColor(COLORS.surface)));
    expect(ratio).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });
});
