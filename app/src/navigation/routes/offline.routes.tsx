import { UnsentWorkScreen } from '@/screens/unsent/UnsentWorkScreen';
import { Stack } from '../stack';

export type OfflineRoutes = {
  UnsentWork: undefined;
};

export const offlineScreens = <Stack.Screen name="UnsentWork" component={UnsentWorkScreen} />;
