import { useTranslation } from 'react-i18next';

import { i18n } from '~/common/translations/i18n';
import { resolveLanguage, type Language } from '~/common/translations/languages';

/** The interface language, which is the first argument of every function in `common/format`. */
export function useLanguage(): Language {
  return resolveLanguage(useTranslation(undefined, { i18n }).i18n.language);
}
