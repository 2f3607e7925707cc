import { Linking } from 'react-native';
import type { FileStore } from './media/fileStore';
import { phoneFiles } from './media/phoneFiles';
import { phoneVideo } from './media/phoneVideo';
import type { VideoTools } from './media/videoTools';

export interface MediaAdapters {
  files: FileStore;
  video: VideoTools;
  /** Opens this app's page in the system's settings. */
  openSettings: () => Promise<void>;
}

export const mediaAdapters: MediaAdapters = {
  files: phoneFiles,
  video: phoneVideo,
  openSettings: () => Linking.openSettings(),
};
