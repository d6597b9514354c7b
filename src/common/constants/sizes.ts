export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export type SpacingName = keyof typeof SPACING;

export const RADIUS = { sm: 8, md: 12, lg: 16, xl: 24, pill: 999 } as const;

export const ICON_SIZE = { xs: 14, sm: 16, md: 20, lg: 24, xl: 32 } as const;

/** Upper bound of the system text scale. The large sizes fill bars and tiles of a fixed size. */
export const ICON_MAX_SCALE = { xs: 1.6, sm: 1.6, md: 1.4, lg: 1.25, xl: 1.25 } as const;

export const MIN_TOUCH_TARGET = 44;

/** Height of buttons and fields at the default text size. */
export const CONTROL_HEIGHT = 48;

export const PRESSED_OPACITY = 0.65;

export const DISABLED_OPACITY = 0.45;
