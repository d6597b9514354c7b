import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { selectUser } from '~/features/Auth/authSlice';
import { AlarmSettingsSection } from '~/ui/components/alarm/AlarmSettingsSection';
import { AccountCard } from '~/ui/components/settings/AccountCard';
import { LanguageSection } from '~/ui/components/settings/LanguageSection';
import { SignOutButton } from '~/ui/components/settings/SignOutButton';
import { useAppSelector } from '~/ui/hooks/useAppSelector';
import { TabScreenLayout } from '~/ui/layouts/TabScreenLayout';
import { Column } from '~/ui/presentation/Column';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const user = useAppSelector(selectUser);

  return (
    <TabScreenLayout title={t('title')}>
      <Column gap="lg">
        {user && <AccountCard user={user} />}
        <AlarmSettingsSection />
        <LanguageSection />
        <SignOutButton />
      </Column>
    </TabScreenLayout>
  );
}
