import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { MainRoutes } from './types';

export const Stack = createNativeStackNavigator<MainRoutes>();
