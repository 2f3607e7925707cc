import { LIMITS } from '@pindocket/contract';
import { RecordingPresets, useAudioRecorder, useAudioRecorderState } from 'expo-audio';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { setAudioUse } from '@/device/media/audioMode';
import { showError } from '@/utils/toast';
import { useScreenAwake } from './useScreenAwake';

const SPEECH = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};
const LIMIT_MS = LIMITS.voiceSeconds * 1000;
const SILENCE_DB = -60;

export function useVoiceRecorder() {
  const recorder = useAudioRecorder(SPEECH);
  const status = useAudioRecorderState(recorder, 100);
  const [isRecording, setIsRecording] = useState(false);
  const [clip, setClip] = useState<{ uri: string; durationMs: number }>();
  const isStopping = useRef(false);
  useScreenAwake(isRecording);

  async function start() {
    try {
      await setAudioUse('recording');
      await recorder.prepareToRecordAsync();
      recorder.record();
    } catch (error) {
      await setAudioUse('playback');
      throw error;
    }
    isStopping.current = false;
    setClip(undefined);
    setIsRecording(true);
  }

  async function stop() {
    // A tap and the limit can come together.
    if (isStopping.current) return;
    isStopping.current = true;
    const durationMs = Math.min(Math.round(recorder.getStatus().durationMillis), LIMIT_MS);
    try {
      await recorder.stop();
      if (recorder.uri) setClip({ uri: recorder.uri, durationMs });
    } finally {
      setIsRecording(false);
      await setAudioUse('playback');
    }
  }

  const isAtLimit = status.isRecording && status.durationMillis >= LIMIT_MS;
  const onLimit = useEffectEvent(() => stop().catch(showError));
  useEffect(() => {
    if (isAtLimit) void onLimit();
  }, [isAtLimit]);

  useEffect(() => () => void setAudioUse('playback').catch(showError), []);

  return {
    isRecording,
    elapsedMs: isRecording ? status.durationMillis : 0,
    /** From 0 to 1. */
    loudness: isRecording ? Math.max(0, 1 - (status.metering ?? SILENCE_DB) / SILENCE_DB) : 0,
    clip,
    start,
    stop,
  };
}
