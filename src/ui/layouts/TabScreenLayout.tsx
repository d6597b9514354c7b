import type { ReactElement } from 'react';

import { ScreenHeader, type HeaderSlots } from './ScreenHeader';
import { ScreenLayout, type ScreenSlots } from './ScreenLayout';

export function TabScreenLayout({
  title,
  subtitle,
  actions,
  ...slots
}: HeaderSlots & ScreenSlots): ReactElement {
  return (
    <ScreenLayout
      hasTabBar
      header={<ScreenHeader title={title} subtitle={subtitle} actions={actions} />}
      {...slots}
    />
  );
}
