import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { Camera } from 'expo-camera';
import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

const PERMISSIONS = {
  camera: {
    read: () => Camera.getCameraPermissionsAsync(),
    ask: () => Camera.requestCameraPermissionsAsync(),
  },
  microphone: {
    read: () => getRecordingPermissionsAsync(),
    ask: () => requestRecordingPermissionsAsync(),
  },
};

type Kind = keyof typeof PERMISSIONS;

/** On Android a request pauses the app even when it shows nothing, which would restart the camera. */
async function isGranted(kind: Kind, how: 'read' | 'ask'): Promise<boolean> {
  const { read, ask } = PERMISSIONS[kind];
  const known = await read().catch(() => undefined);
  if (known?.granted) return true;
  return how === 'ask' && (await ask()).granted;
}

/** Asks once the permission is needed, and looks again when the user comes back from Settings. */
export function useMediaPermission(kind: Kind, isNeeded = true) {
  const [state, setState] = useState<'unknown' | 'granted' | 'refused'>('unknown');

  const learn = useCallback(
    (how: 'read' | 'ask') =>
      isGranted(kind, how).then(
        (granted) => setState(granted ? 'granted' : 'refused'),
        () => setState('refused'),
      ),
    [kind],
  );

  useEffect(() => {
    if (!isNeeded) return;
    void learn('ask');
    const watch = AppState.addEventListener('change', (next) => {
      if (next === 'active') void learn('read');
    });
    return () => watch.remove();
  }, [isNeeded, learn]);

  return { state: isNeeded ? state : 'granted', ask: () => learn('ask') };
}
