import { useFonts } from 'expo-font';
import { useEffect } from 'react';
import { useConfigStore } from '@/store/config.store';
import { restoreSession, useSessionStore } from '@/store/session.store';
import { fontFiles } from '@/theme/fontFiles';
import { MainStack } from './MainStack';
import { NavigationRoot } from './NavigationRoot';

export function SessionSwitch() {
  const [hasFonts] = useFonts(fontFiles);
  const registration = useSessionStore((state) => state.registration);
  const config = useConfigStore((state) => state.config);
  useEffect(() => void restoreSession(), []);
  return <NavigationRoot>{hasFonts && registration && config && <MainStack />}</NavigationRoot>;
}
