import type { ReactElement } from 'react';

import { ScreenHeader, type HeaderSlots } from './ScreenHeader';
import { ScreenLayout, type ScreenSlots } from './ScreenLayout';

interface DetailScreenLayoutProps extends HeaderSlots, ScreenSlots {
  onBack: () => void;
}

export function DetailScreenLayout({
  title,
  subtitle,
  actions,
  onBack,
  ...slots
}: DetailScreenLayoutProps): ReactElement {
  return (
    <ScreenLayout
      header={<ScreenHeader title={title} subtitle={subtitle} actions={actions} onBack={onBack} />}
      {...slots}
    />
  );
}
