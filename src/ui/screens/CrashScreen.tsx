import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { clearAllCaches } from '~/common/storage/cacheStorage';
import { useServices } from '~/ui/hooks/useServices';
import { ScreenLayout } from '~/ui/layouts/ScreenLayout';
import { EmptyState } from '~/ui/presentation/EmptyState';

export function CrashScreen(): ReactElement {
  const { t } = useTranslation('navigation');
  const { appLifecycle, keyValueStorage } = useServices();

  // Cached data that caused the error would cause it again at each launch.
  async function restartApp(): Promise<void> {
    await clearAllCaches(keyValueStorage);
    await appLifecycle.restart();
  }

  return (
    <ScreenLayout>
      <EmptyState
        icon={TriangleAlert}
        tone="caution"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{
          label: t('crash.restart'),
          icon: RotateCw,
          variant: 'primary',
          onPress: restartApp,
        }}
      />
    </ScreenLayout>
  );
}
