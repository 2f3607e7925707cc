import { LayoutScreen } from '@/screens/layout/LayoutScreen';
import { MapScreen } from '@/screens/map/MapScreen';
import { Stack } from '../stack';

export type PlaceRoutes = {
  Layout: { itemId: string };
  Map: { itemId: string };
};

// A drag moves the plan or the map, so on iOS only a swipe from the edge goes back.
export const placeScreens = (
  <Stack.Group screenOptions={{ fullScreenGestureEnabled: false }}>
    <Stack.Screen name="Layout" component={LayoutScreen} />
    <Stack.Screen name="Map" component={MapScreen} />
  </Stack.Group>
);
