import { guardScreen } from '@/components/CrashBoundary';
import { OfflineBanner } from '@/components/offline/OfflineBanner';
import { BannerSlot } from '@/components/ui/Screen';
import { OfflineProvider } from '@/context/OfflineProvider';
import { ConfigListener } from '@/listeners/ConfigListener';
import { MediaListeners } from '@/listeners/MediaListeners';
import { OfflineListeners } from '@/listeners/OfflineListeners';
import { TalkListeners } from '@/listeners/TalkListeners';
import { TrackingListener } from '@/listeners/TrackingListener';
import { ServiceListScreen } from '@/screens/serviceList/ServiceListScreen';
import { MainTabs } from './MainTabs';
import { NavigationRoot } from './NavigationRoot';
import { detailsScreens } from './routes/details.routes';
import { mediaScreens } from './routes/media.routes';
import { offlineScreens } from './routes/offline.routes';
import { placeScreens } from './routes/place.routes';
import { talkScreens } from './routes/talk.routes';
import { Stack } from './stack';

const banner = <OfflineBanner />;

/** Every screen behind registration, and the listeners that run beside them. */
export function MainStack() {
  return (
    <OfflineProvider>
      <BannerSlot value={banner}>
        <NavigationRoot>
          <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={guardScreen}>
            <Stack.Screen name="Tabs" component={MainTabs} />
            <Stack.Screen name="ServiceList" component={ServiceListScreen} />
            {detailsScreens}
            {offlineScreens}
            {mediaScreens}
            {placeScreens}
            {talkScreens}
          </Stack.Navigator>
          <ConfigListener />
          <OfflineListeners />
          <MediaListeners />
          <TrackingListener />
          <TalkListeners />
        </NavigationRoot>
      </BannerSlot>
    </OfflineProvider>
  );
}
