export const COLORS = {
  backgroundTop: '#161C30',
  backgroundBottom: '#26345C',
  /** Tab bar and footers. */
  bar: '#161C30',
  surface: '#283252',
  surfaceRaised: '#3A4670',
  surfaceSunken: '#111729',
  surfaceDanger: '#402C48',
  /** A panel on `dangerFilled`. */
  surfaceAlarm: '#A81F2B',
  sheet: '#1E2642',
  scrim: 'rgba(6, 10, 22, 0.7)',
  border: 'rgba(255, 255, 255, 0.08)',
  borderStrong: 'rgba(255, 255, 255, 0.2)',
  borderDanger: 'rgba(255, 122, 122, 0.6)',
  text: '#FFFFFF',
  textSecondary: '#B4BFDA',
  accent: '#3CCBFF',
  onAccent: '#0B1526',
  normal: '#4ADE9B',
  caution: '#FFC940',
  danger: '#FF7A7A',
  dangerFilled: '#D92D3A',
  offline: '#A3AEC8',
  transparent: 'transparent',
} as const;

export type ColorName = keyof typeof COLORS;

export const BACKGROUND_GRADIENT = [COLORS.backgroundTop, COLORS.backgroundBottom] as const;

/** Translucent fills. Each keeps a 4.5:1 contrast with the colour of the same name on a surface. */
export const TINTS = {
  accent: 'rgba(60, 203, 255, 0.12)',
  normal: 'rgba(74, 222, 155, 0.14)',
  caution: 'rgba(255, 201, 64, 0.14)',
  danger: 'rgba(217, 45, 58, 0.16)',
  offline: 'rgba(163, 174, 200, 0.1)',
} as const;

export type Tone = keyof typeof TINTS;

export const TONE_BORDERS: Record<Tone, string> = {
  accent: 'rgba(60, 203, 255, 0.35)',
  normal: 'rgba(74, 222, 155, 0.4)',
  caution: 'rgba(255, 201, 64, 0.5)',
  danger: COLORS.dangerFilled,
  offline: COLORS.borderStrong,
};
