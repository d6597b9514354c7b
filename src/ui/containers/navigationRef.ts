import { createNavigationContainerRef } from '@react-navigation/native';

import type { RootStackParamList } from './routes';

/** For navigation from outside a screen, such as an opened notification. */
export const navigationRef = createNavigationContainerRef<RootStackParamList>();
