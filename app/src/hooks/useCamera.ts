import { LIMITS } from '@pindocket/contract';
import type { CameraView } from 'expo-camera';
import { type RefObject, useState } from 'react';
import { getAdapters } from '@/device/adapters';
import { setAudioUse } from '@/device/media/audioMode';
import { toPhoto } from '@/device/media/pictures';
import type { Filming } from '@/device/media/videoTools';
import { type Destination, capturesFor } from '@/offline/media/captures';
import { useScreenAwake } from './useScreenAwake';

const WARM_UP = { tries: 50, pauseMs: 100 };

/** A camera may report that it is ready just before its first frame. A quick tap waits for that. */
async function shoot(camera: CameraView, triesLeft = WARM_UP.tries): Promise<string> {
  try {
    return (await camera.takePictureAsync({ quality: 0.95, imageType: 'jpg' })).uri;
  } catch (error) {
    if ((error as { code?: string }).code !== 'ERR_CAMERA_NOT_READY' || triesLeft === 0)
      throw error;
    await new Promise((resolve) => setTimeout(resolve, WARM_UP.pauseMs));
    return shoot(camera, triesLeft - 1);
  }
}

/** Takes photos and films clips with a mounted camera, and saves each at once. */
export function useCamera(camera: RefObject<CameraView | null>, destination: Destination) {
  const { savePhoto, saveVideo } = capturesFor(destination);
  const [isSaving, setIsSaving] = useState(false);
  const [filming, setFilming] = useState<Filming>();
  const [elapsedMs, setElapsedMs] = useState(0);
  useScreenAwake(filming !== undefined);

  function saving(work: Promise<string>): Promise<string> {
    setIsSaving(true);
    return work.finally(() => setIsSaving(false));
  }

  /** Resolves with the attachment's ID. */
  async function takePhoto(): Promise<string | undefined> {
    if (camera.current) return saving(shoot(camera.current).then(toPhoto).then(savePhoto));
  }

  /** Resolves with the attachment's ID, once the clip is stopped or has reached a limit. */
  async function film(): Promise<string | undefined> {
    if (!camera.current) return;
    const startedAt = performance.now();
    const elapsed = () =>
      Math.min(Math.round(performance.now() - startedAt), LIMITS.videoSeconds * 1000);
    const started = getAdapters().video.record(camera.current);
    const timer = setInterval(() => setElapsedMs(elapsed()), 250);
    setFilming(started);
    const uri = await started.finished.finally(() => {
      clearInterval(timer);
      setElapsedMs(0);
      setFilming(undefined);
      // The clip is worth more than the loudspeaker, which the next player asks for again.
      setAudioUse('playback').catch(() => undefined);
    });
    if (uri) return saving(saveVideo(uri, elapsed()));
  }

  return { takePhoto, film, filming, elapsedMs, isSaving };
}
