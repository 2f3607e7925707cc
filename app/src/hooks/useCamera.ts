import { LIMITS } from '@pindocket/contract';
import type { CameraView } from 'expo-camera';
import { type RefObject, useState } from 'react';
import { getAdapters } from '@/device/adapters';
import { setAudioUse } from '@/device/media/audioMode';
import { toPhoto } from '@/device/media/pictures';
import type { Filming } from '@/device/media/videoTools';
import type { Destination } from '@/offline/media/captures';
import { holdingSession } from '@/store/session.store';
import { useCaptures } from './useCaptures';
import { useScreenAwake } from './useScreenAwake';
import { useSessionHold } from './useSessionHold';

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

type Save = () => Promise<string>;

/**
 * Takes photos and films clips with a mounted camera, and saves each at once. `takePhoto`, `film`
 * and `saveAgain` resolve with the attachment's ID.
 */
export function useCamera(camera: RefObject<CameraView | null>, destination: Destination) {
  const { savePhoto, saveVideo } = useCaptures(destination);
  const [isBusy, setIsBusy] = useState(false);
  const [filming, setFilming] = useState<Filming>();
  const [unsaved, setUnsaved] = useState<{ save: Save }>();
  const [elapsedMs, setElapsedMs] = useState(0);
  useScreenAwake(filming !== undefined);
  useSessionHold(isBusy || unsaved !== undefined);

  // The work holds the session too, since the screen may be closed before a photo is saved.
  function working<Result>(work: () => Promise<Result>): Promise<Result> {
    setIsBusy(true);
    return holdingSession(work).finally(() => setIsBusy(false));
  }

  async function saveOrKeep(save: Save): Promise<string> {
    try {
      const id = await save();
      setUnsaved(undefined);
      return id;
    } catch (error) {
      setUnsaved({ save });
      throw error;
    }
  }

  async function takePhoto(): Promise<string | undefined> {
    if (!camera.current) return;
    const photo = await toPhoto(await shoot(camera.current));
    return saveOrKeep(() => savePhoto(photo));
  }

  /** Ends once the clip is stopped or has reached a limit. */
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
    const durationMs = elapsed();
    if (uri) return saveOrKeep(() => saveVideo(uri, durationMs));
  }

  return {
    takePhoto: () => working(takePhoto),
    film: () => working(film),
    /** Given while the last capture could not be saved. */
    saveAgain: unsaved && (() => working(() => saveOrKeep(unsaved.save))),
    filming,
    elapsedMs,
    isSaving: isBusy && !filming,
  };
}
