import { LIMITS } from '@pindocket/contract';
import { getThumbnailAsync } from 'expo-video-thumbnails';
import { RECORDING_BYTES, type VideoTools } from './videoTools';

export const phoneVideo: VideoTools = {
  record: (camera) => ({
    stop: () => camera.stopRecording(),
    finished: camera
      // Left to itself an iPhone records HEVC, which many browsers cannot play.
      .recordAsync({
        codec: 'avc1',
        maxDuration: LIMITS.videoSeconds,
        maxFileSize: RECORDING_BYTES,
      })
      .then((clip) => clip?.uri),
  }),
  posterOf: async ({ uri, headers = {} }) =>
    (await getThumbnailAsync(uri, { headers, quality: 0.6 })).uri,
  durationMsOf: ({ duration }) => Math.round(duration ?? 0),
};
