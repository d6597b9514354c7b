export const LANGUAGES = ['en', 'ar'] as const;

export type Language = (typeof LANGUAGES)[number];

export type Direction = 'ltr' | 'rtl';

export const DEFAULT_LANGUAGE: Language = 'en';

/** Each language's own name, which is never translated. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', ar: 'العربية' };

export function getDirection(language: Language): Direction {
  return language === 'ar' ? 'rtl' : 'ltr';
}

/** Returns the supported language of a language code, or `DEFAULT_LANGUAGE`. */
export function resolveLanguage(languageCode: string | undefined): Language {
  return LANGUAGES.find(language => language === languageCode) ?? DEFAULT_LANGUAGE;
}
