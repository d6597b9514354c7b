import { NavigationContainer, type InitialState } from '@react-navigation/native';
import { act, render } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { selectIsRestored } from '~/features/Auth/authSlice';
import { AppContent } from '~/ui/containers/AppContent';
import { AppProviders } from '~/ui/containers/AppProviders';
import type { RootStackParamList, TabParamList } from '~/ui/containers/routes';
import { useAppSelector } from '~/ui/hooks/useAppSelector';

import { prepareLaunch, type LaunchOptions, type TestApp } from './startStore';

type Route<ParamList> = {
  [Name in keyof ParamList]: { name: Name; params?: ParamList[Name] };
}[keyof ParamList];

interface RenderAppOptions extends LaunchOptions {
  tab?: Route<TabParamList>;
  /** A stack screen, opened above the tabs. */
  route?: Route<RootStackParamList>;
}

async function renderInProviders(content: ReactElement, options: LaunchOptions): Promise<TestApp> {
  const app = await prepareLaunch(options);
  render(<AppProviders {...app}>{content}</AppProviders>);
  // The stand-ins resolve in microtasks, so this completes the launch and the first requests.
  await act(async () => {});
  return app;
}

/** Renders the whole app with the real store and stand-in services, as a manager by default. */
export function renderApp({ tab, route, ...options }: RenderAppOptions = {}): Promise<TestApp> {
  const tabsRoute = { name: 'Tabs', state: tab && { routes: [tab] } };
  const initialState: InitialState = { routes: route ? [tabsRoute, route] : [tabsRoute] };
  return renderInProviders(<AppContent initialState={initialState} />, options);
}

function RestoredContent({ children }: { children: ReactElement }): ReactElement | null {
  return useAppSelector(selectIsRestored) ? (
    <NavigationContainer>{children}</NavigationContainer>
  ) : null;
}

/** Renders one component with the real store and stand-in services. */
export function renderWithStore(
  element: ReactElement,
  options: LaunchOptions = {}
): Promise<TestApp> {
  return renderInProviders(<RestoredContent>{element}</RestoredContent>, options);
}
