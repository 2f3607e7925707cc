import { LayoutScreen } from '@/screens/layout/LayoutScreen';
import { MapScreen } from '@/screens/map/MapScreen';
import { Stack } from '../stack';

export type PlaceRoutes = {
  Layout: { itemId: string };
  Map: { itemId: string };
};

export const placeScreens = (
  <>
    <Stack.Screen name="Layout" component={LayoutScreen} />
    <Stack.Screen name="Map" component={MapScreen} />
  </>
);
