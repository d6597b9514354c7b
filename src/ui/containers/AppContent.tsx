import { DarkTheme, NavigationContainer, type InitialState } from '@react-navigation/native';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';

import { COLORS } from '~/common/constants/colors';
import { FONT_ASSETS } from '~/common/constants/fonts';
import { selectIsRestored } from '~/features/Auth/authSlice';
import { useAppSelector } from '~/ui/hooks/useAppSelector';
import { useDirection } from '~/ui/hooks/useDirection';

import { AlarmContainer } from './AlarmContainer';
import { navigationRef } from './navigationRef';
import { RootNavigator } from './RootNavigator';

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: COLORS.backgroundTop, primary: COLORS.accent },
};

export function AppContent({ initialState }: { initialState?: InitialState }): ReactElement | null {
  const direction = useDirection();
  const isRestored = useAppSelector(selectIsRestored);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);

  // After a font error the system font is used.
  if (!isRestored || !(areFontsLoaded || fontError)) return null;

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={NAVIGATION_THEME}
      direction={direction}
      initialState={initialState}
      onReady={SplashScreen.hide}
    >
      <StatusBar style="light" />
      <RootNavigator />
      <AlarmContainer />
    </NavigationContainer>
  );
}
