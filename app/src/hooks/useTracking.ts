import { useTranslation } from 'react-i18next';
import { getAdapters } from '@/device/adapters';
import { switchTracking } from '@/offline/tracking/tracking';
import { useTrackingStore } from '@/store/tracking.store';
import { useConfirm } from './useConfirm';
import { useIsOnline } from './useIsOnline';

export function useTracking() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const { choice, access = 'background' } = useTrackingStore();
  const isOn = choice === 'on';

  async function explainRefusal() {
    const wantsSettings = await confirm({
      title: t('media.permissions.location.title'),
      message: t('media.permissions.location.reason'),
      confirmLabel: t('media.openSettings'),
    });
    if (wantsSettings) await getAdapters().openSettings();
  }

  async function turnOn() {
    const agrees = await confirm({
      title: t('place.tracking.askTitle'),
      message: t('place.tracking.askMessage'),
      confirmLabel: t('place.tracking.turnOn'),
    });
    if (!agrees) return;
    const { location } = getAdapters();
    // Neither system offers "always" before "while using" has been granted.
    if (!(await location.ask('foreground'))) return explainRefusal();
    await location.ask('background');
    await switchTracking(true);
  }

  const whileOff = choice === 'erasing' && !isOnline ? ('erasing' as const) : ('off' as const);
  return {
    isOn,
    status: isOn ? access : whileOff,
    toggle: isOn ? () => switchTracking(false) : turnOn,
  };
}
