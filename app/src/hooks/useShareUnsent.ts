import type { OutboxOp } from '@pindocket/contract';
import { getAdapters } from '@/device/adapters';
import { uploadHandler } from '@/offline/outbox/uploadHandler';
import { showError } from '@/utils/toast';

/** Hands work to another app: an upload as its file, and anything else as `text`. */
const shareUnsent = (text: string, op?: OutboxOp) =>
  (op?.kind === 'upload' ? uploadHandler().share(op) : getAdapters().shareText(text)).catch(
    showError,
  );

export const useShareUnsent = () => shareUnsent;
