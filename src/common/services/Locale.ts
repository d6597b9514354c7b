export interface Locale {
  /** ISO 639 codes of the device's languages, most preferred first. */
  getDeviceLanguages(): string[];
  /** Sets the direction of the views that the platform lays out itself. */
  setLayoutDirection(direction: 'ltr' | 'rtl'): void;
}
