import { useEffect, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { COLORS } from '~/common/constants/colors';
import type { Services } from '~/common/services/Services';
import { i18n } from '~/common/translations/i18n';
import type { AppStore } from '~/store/createAppStore';
import { useDirection } from '~/ui/hooks/useDirection';
import { ServicesContext } from '~/ui/hooks/useServices';

import { ErrorBoundary } from './ErrorBoundary';
import { ReducedMotionProvider } from './ReducedMotionProvider';

interface AppProvidersProps {
  services: Services;
  store: AppStore;
  children: ReactNode;
}

/** The sagas run above the error boundary, so the queue is still sent after a render error. */
export function AppProviders({ services, store, children }: AppProvidersProps): ReactElement {
  const direction = useDirection();
  useEffect(() => store.startSagas(), [store]);

  return (
    <GestureHandlerRootView style={[styles.root, { direction }]}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <StoreProvider store={store}>
            <I18nextProvider i18n={i18n}>
              <ReducedMotionProvider>
                <ErrorBoundary>{children}</ErrorBoundary>
              </ReducedMotionProvider>
            </I18nextProvider>
          </StoreProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: COLORS.backgroundTop } });
