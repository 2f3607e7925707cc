import { create } from 'zustand';

const IDLE = { isRecording: false, durationMillis: 0 };
const granted = async () => ({ granted: true });

/** A test moves a recording on by setting this state. */
export const useRecording = create(() => IDLE);

export const recorder = {
  uri: 'file:///cache/voice.m4a',
  prepareToRecordAsync: jest.fn(async () => {}),
  record: () => useRecording.setState({ isRecording: true, durationMillis: 0 }),
  stop: async () => useRecording.setState(IDLE),
  getStatus: () => useRecording.getState(),
};

export const player = { play: jest.fn(), pause: jest.fn(), seekTo: jest.fn(async () => {}) };

export const RecordingPresets = { HIGH_QUALITY: {} };
export const setAudioModeAsync = jest.fn(async (_mode: object) => {});
export const getRecordingPermissionsAsync = jest.fn(granted);
export const requestRecordingPermissionsAsync = jest.fn(granted);
export const useAudioRecorder = () => recorder;
export const useAudioRecorderState = () => useRecording();
export const useAudioPlayer = jest.fn((_source: object) => player);
export const useAudioPlayerStatus = () => ({ playing: false, currentTime: 0, duration: 0 });
