import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';

import '../index';

jest.mock('expo', () => {
  // The entry reads the setting when it is imported, just after this module.
  process.env.EXPO_PUBLIC_API_URL = 'https://api.example.com';
  return { ...jest.requireActual('expo'), registerRootComponent: jest.fn() };
});
jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock')
);
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock')
);
jest.mock('expo-audio', () => ({}));
jest.mock('expo-notifications', () =>
  jest.requireActual('~tests/support/mockNotifications').createNotificationsMock()
);
jest.mock('expo-splash-screen', () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn() }));
jest.mock('react-native-localize', () => jest.requireActual('react-native-localize/mock'));
jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('~/common/services/native/alarmNotifications');

function renderEntry(): void {
  const [RootComponent] = jest.mocked(registerRootComponent).mock.calls[0]!;
  render(<RootComponent />);
}

describe('production entry', () => {
  it('renders Sign-in with the native services', async () => {
    renderEntry();
    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  it('hides the splash screen once the first screen has rendered', async () => {
    jest.mocked(SplashScreen.hide).mockClear();
    renderEntry();
    await screen.findByRole('button', { name: 'Sign in' });
    expect(SplashScreen.hide).toHaveBeenCalled();
  });
});
