import type { MediaAdapters } from '@/device/media.adapters';
import { showToast } from '@/utils/toast';
import { browserFiles } from '../media/browserFiles';
import { browserVideo } from '../media/browserVideo';

export const mediaStandIns: MediaAdapters = {
  files: browserFiles,
  video: browserVideo,
  openSettings: async () =>
    showToast("In a browser, allow it from the address bar's site settings", { tone: 'info' }),
};
