import type { AttachmentType, Layout, OutboxOp } from '@pindocket/contract';
import type { IconName } from '@/components/ui/Icon';
import { t } from '@/i18n';
import { formatBytes } from '@/utils/format';

interface Description {
  icon: IconName;
  title: string;
  content: string;
}

const UPLOAD_ICONS: Record<AttachmentType, IconName> = {
  photo: 'image-outline',
  video: 'videocam-outline',
  audio: 'mic-outline',
  document: 'document-outline',
  signature: 'create-outline',
};

const lines = (...parts: (string | undefined)[]) => parts.filter(Boolean).join('\n');
const percent = (fraction: number) => Math.round(fraction * 100);

/** An operation in full, in words that still make sense once its item has gone. */
export function describeOp({ kind, payload }: OutboxOp, layouts: readonly Layout[]): Description {
  switch (kind) {
    case 'comment':
      return { icon: 'chatbubble-outline', title: t('offline.op.comment'), content: payload.text };
    case 'tick':
      return {
        icon: 'checkbox-outline',
        title: t(`offline.op.${payload.done ? (payload.result ?? 'done') : 'undone'}`),
        content: lines(payload.text, payload.note),
      };
    case 'pin': {
      const plan = layouts.find(({ id }) => id === payload.layoutId)?.name ?? payload.layoutId;
      const content = t('offline.op.pinAt', { plan, x: percent(payload.x), y: percent(payload.y) });
      return { icon: 'location-outline', title: t('offline.op.pin'), content };
    }
    case 'forward':
      return {
        icon: 'arrow-redo-outline',
        title: t('offline.op.forward', { name: payload.toName }),
        content: payload.message,
      };
    case 'upload':
      return {
        icon: UPLOAD_ICONS[payload.type],
        title: `${t(`offline.op.${payload.type}`)} · ${formatBytes(payload.sizeBytes)}`,
        content: lines(payload.signerName ?? payload.fileName),
      };
  }
}
