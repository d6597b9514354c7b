import { getDirection, type Direction } from '~/common/translations/languages';

import { useLanguage } from './useLanguage';

/** Follows the language at once, whereas `I18nManager.isRTL` changes only at the next launch. */
export function useDirection(): Direction {
  return getDirection(useLanguage());
}
