import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { MainRoutes } from '@/navigation/types';

export const useAppNavigation = () => useNavigation<NativeStackNavigationProp<MainRoutes>>();
