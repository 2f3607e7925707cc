import type { Attachment, Tone } from '@pindocket/contract';
import { t } from '@/i18n';

export function titleOf({ type, fileName, annotatedFrom }: Attachment): string {
  if (type === 'document' && fileName) return fileName;
  return t(annotatedFrom ? 'media.annotatedPhoto' : `media.types.${type}`);
}

const TONES = {
  queued: 'warning',
  uploading: 'info',
  done: 'success',
  failed: 'danger',
} satisfies Record<Attachment['uploadState'], Tone>;

export const stateOf = ({ uploadState }: Attachment) => ({
  label: t(`media.states.${uploadState}`),
  tone: TONES[uploadState],
});
