import { LIMITS } from '@pindocket/contract';
import { RECORDING_BYTES, type VideoTools } from '@/device/media/videoTools';
import { fetchBlob } from './browserFiles';

async function film(until: AbortSignal): Promise<string> {
  const stream = await navigator.mediaDevices.getUserMedia({ video: true, audio: true });
  const recorder = new MediaRecorder(stream, { mimeType: 'video/webm' });
  const chunks: Blob[] = [];
  const stop = () => recorder.stop();
  recorder.ondataavailable = ({ data }) => {
    chunks.push(data);
    if (until.aborted || new Blob(chunks).size > RECORDING_BYTES) stop();
  };
  until.addEventListener('abort', stop);
  const limit = setTimeout(stop, LIMITS.videoSeconds * 1000);
  recorder.start(500);
  await new Promise((resolve) => (recorder.onstop = resolve));
  clearTimeout(limit);
  for (const track of stream.getTracks()) track.stop();
  return URL.createObjectURL(new Blob(chunks, { type: 'video/webm' }));
}

/** In a browser, expo-camera records nothing and expo-video-thumbnails throws. */
export const browserVideo: VideoTools = {
  record() {
    const stopped = new AbortController();
    return { stop: () => stopped.abort(), finished: film(stopped.signal) };
  },

  async posterOf(clip) {
    const video = document.createElement('video');
    video.src = URL.createObjectURL(await fetchBlob(clip));
    video.currentTime = 0.01;
    await new Promise((resolve, reject) => {
      video.onseeked = resolve;
      video.onerror = () => reject(new Error('This browser cannot play the video'));
    });
    const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
    canvas.getContext('2d')?.drawImage(video, 0, 0);
    URL.revokeObjectURL(video.src);
    return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg' }));
  },

  // The picker gives seconds here, and milliseconds on a phone.
  durationMsOf: ({ duration }) =>
    Number.isFinite(duration) ? Math.round((duration ?? 0) * 1000) : 0,
};
