import Languages from 'lucide-react-native/icons/languages';
import type { ReactElement } from 'react';

import { LANGUAGE_NAMES } from '~/common/translations/languages';
import { languageChanged } from '~/features/Settings/settingsSlice';
import { useAppDispatch } from '~/ui/hooks/useAppDispatch';
import { useLanguage } from '~/ui/hooks/useLanguage';
import { Chip } from '~/ui/presentation/Chip';

/** Names the other language in that language, for a user who cannot read the current one. */
export function LanguagePill(): ReactElement {
  const dispatch = useAppDispatch();
  const otherLanguage = useLanguage() === 'en' ? 'ar' : 'en';
  return (
    <Chip
      icon={Languages}
      label={LANGUAGE_NAMES[otherLanguage]}
      onPress={() => dispatch(languageChanged(otherLanguage))}
    />
  );
}
