import { CrashBoundary } from '@/components/CrashBoundary';
import { useStartUp } from '@/hooks/useStartUp';
import { InvitationListener } from '@/listeners/InvitationListener';
import { RevocationListener } from '@/listeners/RevocationListener';
import { FirstConfigScreen } from '@/screens/start/FirstConfigScreen';
import { LockedScreen } from '@/screens/start/LockedScreen';
import { useConfigStore } from '@/store/config.store';
import { useSessionStore } from '@/store/session.store';
import { MainStack } from './MainStack';
import { RegisterStack } from './RegisterStack';

/** Without a session no other screen is mounted, so none can be reached. */
export function SessionSwitch() {
  const stage = useStartUp();
  const isRegistered = useSessionStore((state) => state.registration !== null);
  const hasConfig = useConfigStore((state) => state.config !== undefined);

  if (stage === 'starting') return null;
  if (stage === 'locked') return <LockedScreen />;
  const registered = hasConfig ? <MainStack /> : <FirstConfigScreen />;
  return (
    <CrashBoundary>
      <InvitationListener />
      <RevocationListener />
      {isRegistered ? registered : <RegisterStack />}
    </CrashBoundary>
  );
}
