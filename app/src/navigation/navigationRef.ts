import { createNavigationContainerRef } from '@react-navigation/native';
import type { RootStackParamList } from './types';

/** Navigates from outside a screen, as a tapped notification does. */
export const navigationRef = createNavigationContainerRef<RootStackParamList>();
