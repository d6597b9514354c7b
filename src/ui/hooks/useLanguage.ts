import { useSyncExternalStore } from 'react';

import { i18n } from '~/common/translations/i18n';
import { resolveLanguage, type Language } from '~/common/translations/languages';

function subscribeToLanguage(listener: () => void): () => void {
  i18n.on('languageChanged', listener);
  return () => i18n.off('languageChanged', listener);
}

function getLanguage(): Language {
  return resolveLanguage(i18n.language);
}

/**
 * The interface language, which is the first argument of every function in `common/format`.
 * Every text and icon calls this, and `useTranslation` costs several times as much.
 */
export function useLanguage(): Language {
  return useSyncExternalStore(subscribeToLanguage, getLanguage);
}
