import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LANGUAGE_NAMES, LANGUAGES } from '~/common/translations/languages';
import { languageChanged } from '~/features/Settings/settingsSlice';
import { useAppDispatch } from '~/ui/hooks/useAppDispatch';
import { useLanguage } from '~/ui/hooks/useLanguage';
import { Column } from '~/ui/presentation/Column';
import { SectionHeader } from '~/ui/presentation/SectionHeader';
import { SegmentedControl } from '~/ui/presentation/SegmentedControl';

const LANGUAGE_OPTIONS = LANGUAGES.map(value => ({ value, label: LANGUAGE_NAMES[value] }));

export function LanguageSection(): ReactElement {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();
  const language = useLanguage();
  return (
    <Column gap="sm">
      <SectionHeader title={t('language')} />
      <SegmentedControl
        label={t('language')}
        options={LANGUAGE_OPTIONS}
        value={language}
        onChange={value => dispatch(languageChanged(value))}
      />
    </Column>
  );
}
