import { LIMITS } from '@pindocket/contract';
import type { CameraView } from 'expo-camera';
import type { ImagePickerAsset } from 'expo-image-picker';
import type { MediaSource } from './fileStore';

export interface Filming {
  stop(): void;
  /** The clip's address in the cache, once it is stopped or reaches a limit. */
  finished: Promise<string | undefined>;
}

export interface VideoTools {
  record(camera: CameraView): Filming;
  /** Saves a clip's first frame in the cache, and gives its address. */
  posterOf(clip: MediaSource): Promise<string>;
  durationMsOf(picked: ImagePickerAsset): number;
}

/** A recorder writes its index after it stops, so it must stop short of the upload limit. */
export const RECORDING_BYTES = Math.floor(LIMITS.uploadBytes * 0.97);
