import { setAudioModeAsync } from 'expo-audio';

/**
 * While recording is allowed, iOS may play every sound through the earpiece, so only the recorder
 * allows it. The mode is set whole each time: iOS resets whatever a call leaves out.
 */
export const setAudioUse = (use: 'recording' | 'playback'): Promise<void> =>
  setAudioModeAsync({
    allowsRecording: use === 'recording',
    playsInSilentMode: true,
    shouldRouteThroughEarpiece: false,
    interruptionMode: 'doNotMix',
  });
