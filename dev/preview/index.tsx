import { App } from '@pindocket/app/App';
import { registerRootComponent } from 'expo';
import type { Adapters } from '@/device/adapters';
import { PhoneFrame } from './PhoneFrame';
import { mediaStandIns } from './standIns/media';
import { offlineStandIns } from './standIns/offline';
import { placeStandIns } from './standIns/place';
import { sessionStandIns } from './standIns/session';
import { talkStandIns } from './standIns/talk';

const adapters: Adapters = {
  ...sessionStandIns,
  ...offlineStandIns,
  ...mediaStandIns,
  ...placeStandIns,
  ...talkStandIns,
};

registerRootComponent(() => (
  <PhoneFrame>
    <App adapters={adapters} />
  </PhoneFrame>
));
