import { guardScreen } from '@/components/CrashBoundary';
import { DetailsListeners } from '@/listeners/DetailsListeners';
import { MediaListeners } from '@/listeners/MediaListeners';
import { OfflineListeners } from '@/listeners/OfflineListeners';
import { PlaceListeners } from '@/listeners/PlaceListeners';
import { TalkListeners } from '@/listeners/TalkListeners';
import { MainTabs } from './MainTabs';
import { NavigationRoot } from './NavigationRoot';
import { detailsScreens } from './routes/details.routes';
import { mediaScreens } from './routes/media.routes';
import { offlineScreens } from './routes/offline.routes';
import { placeScreens } from './routes/place.routes';
import { talkScreens } from './routes/talk.routes';
import { Stack } from './stack';

/** Every screen behind registration, and the listeners that run beside them. */
export function MainStack() {
  return (
    <NavigationRoot>
      <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={guardScreen}>
        <Stack.Screen name="Tabs" component={MainTabs} />
        {detailsScreens}
        {offlineScreens}
        {mediaScreens}
        {placeScreens}
        {talkScreens}
      </Stack.Navigator>
      <OfflineListeners />
      <DetailsListeners />
      <MediaListeners />
      <PlaceListeners />
      <TalkListeners />
    </NavigationRoot>
  );
}
