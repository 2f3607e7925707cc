import { useEffect } from 'react';
import { useIsForeground } from '@/hooks/useIsForeground';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useLocationWatch } from '@/hooks/useLocationWatch';
import { BATCH_MS, reportFixes, settleReports } from '@/offline/tracking/reports';
import { alignTracking } from '@/offline/tracking/tracking';
import { useTrackingStore } from '@/store/tracking.store';

export function TrackingListener() {
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();
  const { choice = 'off', access } = useTrackingStore();

  // Permissions may have changed while the app was away, and Android starts the task only in front.
  useEffect(() => {
    if (isForeground) alignTracking().catch(() => undefined);
  }, [isForeground]);

  useLocationWatch(choice === 'on' && access === 'foreground', (fix) => void reportFixes([fix]));

  useEffect(() => {
    if (choice === 'off') return;
    void settleReports();
    const timer = setInterval(() => void settleReports(), BATCH_MS);
    return () => clearInterval(timer);
  }, [choice, isOnline, isForeground]);

  return null;
}
