import { AppState } from 'react-native';
import { getAdapters } from '@/device/adapters';
import type { Fix } from '@/device/place.adapters';
import { t } from '@/i18n';
import { restoreSession, useSessionStore } from '@/store/session.store';
import { loadChoice, saveChoice, useTrackingStore } from '@/store/tracking.store';
import { createTurns } from '../storage/inTurn';
import { BATCH_MS, forgetFixes, reportFixes, settleReports } from './reports';

const inTurn = createTurns();

/** Starts or stops the background task to fit the user's choice and what the system now allows. */
export const alignTracking = (): Promise<void> =>
  inTurn(async () => {
    const { location } = getAdapters();
    const access = (await loadChoice()) === 'on' ? await location.readAccess() : undefined;
    useTrackingStore.setState({ access });
    if (access !== 'background') return location.stopBackground();
    const notice = { title: t('place.tracking.title'), body: t('place.tracking.background') };
    // It cannot start while location is switched off for the whole phone.
    await location
      .startBackground(notice, BATCH_MS)
      .catch(() => useTrackingStore.setState({ access: 'none' }));
  });

export async function switchTracking(isOn: boolean): Promise<void> {
  forgetFixes();
  try {
    await saveChoice(isOn ? 'on' : 'erasing');
  } finally {
    void settleReports();
    await alignTracking();
  }
}

/** The background task's work, for which the system may have started the app with no screen. */
export async function receiveBackgroundFixes(fixes: readonly Fix[]): Promise<void> {
  // A locked keychain is not a sign-out: the next batch reads it again.
  const choice = await restoreSession()
    .then(loadChoice)
    .catch(() => undefined);
  // The system gathers fixes into batches only while the app is out of sight.
  if (choice === 'on') await reportFixes(fixes, { isBatch: AppState.currentState !== 'active' });
  else if (choice) await alignTracking();
}

// However a session ends, its tracking ends too. The server erases the position with the session.
useSessionStore.subscribe((session, before) => {
  if (!before.registration || session.registration === before.registration) return;
  forgetFixes();
  useTrackingStore.setState({ choice: undefined });
  alignTracking().catch(() => undefined);
});
