import type { ItemDetails } from '@pindocket/contract';
import { useTranslation } from 'react-i18next';

/** The line under Attachments on Details. */
export function useAttachmentsSummary({ attachments }: Pick<ItemDetails, 'attachments'>): string {
  const { t } = useTranslation();
  const total = attachments.length;
  const unsent = attachments.filter(({ uploadState }) => uploadState !== 'done');
  const failed = unsent.filter(({ uploadState }) => uploadState === 'failed');
  if (failed.length > 0) return t('media.summaryFailed', { total, count: failed.length });
  if (unsent.length > 0) return t('media.summaryWaiting', { total, count: unsent.length });
  return String(total);
}
