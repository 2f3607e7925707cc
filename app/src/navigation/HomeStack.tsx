import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { guardScreen } from '@/components/CrashBoundary';
import { HomeScreen } from '@/screens/home/HomeScreen';
import { ServiceListScreen } from '@/screens/serviceList/ServiceListScreen';
import type { HomeRoutes } from './types';

const Stack = createNativeStackNavigator<HomeRoutes>();

export function HomeStack() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={guardScreen}>
      <Stack.Screen name="Services" component={HomeScreen} />
      <Stack.Screen name="ServiceList" component={ServiceListScreen} />
    </Stack.Navigator>
  );
}
