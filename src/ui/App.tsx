import { useState, type ReactElement } from 'react';

import type { Services } from '~/common/services/Services';
import { createAppStore } from '~/store/createAppStore';

import { AppContent } from './containers/AppContent';
import { AppProviders } from './containers/AppProviders';

export function App({ services }: { services: Services }): ReactElement {
  const [store] = useState(() => createAppStore(services));
  return (
    <AppProviders services={services} store={store}>
      <AppContent />
    </AppProviders>
  );
}
