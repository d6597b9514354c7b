import { enErrors } from '../translations/en/errors';
import { i18n } from '../translations/i18n';
import type { Language } from '../translations/languages';

function isTranslatedCode(code: string): code is keyof typeof enErrors {
  return Object.keys(enErrors).includes(code);
}

/** The user's words for an error `code`. A code that a newer server added gets a general text. */
export function formatError(language: Language, { code }: { code: string }): string {
  return i18n.t(isTranslatedCode(code) ? code : 'unexpected_error', {
    lng: language,
    ns: 'errors',
  });
}
