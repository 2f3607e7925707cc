import type { Condition } from '@pindocket/contract';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { DetailsRoutes } from './routes/details.routes';
import type { MediaRoutes } from './routes/media.routes';
import type { OfflineRoutes } from './routes/offline.routes';
import type { PlaceRoutes } from './routes/place.routes';
import type { TalkRoutes } from './routes/talk.routes';

export interface ServiceListParams {
  serviceId: string;
  presetId?: string;
  /** A page link: its conditions always apply, and `titles` names their lookups by field key. */
  link?: { label: string; conditions: Condition[]; titles: Record<string, string> };
}

export type HomeRoutes = { Services: undefined; ServiceList: ServiceListParams };

export type TabRoutes = {
  Home: NavigatorScreenParams<HomeRoutes> | undefined;
  Inbox: undefined;
  Scan: undefined;
  Settings: undefined;
};

/** A list opened from Home stays in that tab. Opened from elsewhere, Back returns to where it was. */
export type MainRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  ServiceList: ServiceListParams;
} & DetailsRoutes &
  OfflineRoutes &
  MediaRoutes &
  PlaceRoutes &
  TalkRoutes;

export type ScreenProps<Name extends keyof MainRoutes> = NativeStackScreenProps<MainRoutes, Name>;
