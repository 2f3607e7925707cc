import { createNavigationContainerRef } from '@react-navigation/native';
import type { MainRoutes } from './types';

/** For navigating from outside a screen. */
export const navigationRef = createNavigationContainerRef<MainRoutes>();

export const currentRouteKey = (): string | undefined =>
  navigationRef.isReady() ? navigationRef.getCurrentRoute()?.key : undefined;
