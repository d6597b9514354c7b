import * as SplashScreen from 'expo-splash-screen';
import { Component, type ReactNode } from 'react';

import { CrashScreen } from '~/ui/screens/CrashScreen';

interface ErrorBoundaryState {
  hasCrashed: boolean;
}

export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasCrashed: true };
  }

  override componentDidCatch(): void {
    // After an error in the first render, the splash screen would cover the restart button.
    SplashScreen.hide();
  }

  override render(): ReactNode {
    return this.state.hasCrashed ? <CrashScreen /> : this.props.children;
  }
}
