import { useMemo } from 'react';
import { useItemDetails } from '@/hooks/useItemDetails';

/** An item's attachments with the latest capture first, or none at all while they are unknown. */
export function useAttachments(itemId: string) {
  const { details, hasParts, error, isRefreshing, refresh } = useItemDetails(itemId);
  const known = hasParts || details?.attachments.length ? details?.attachments : undefined;
  const attachments = useMemo(
    () => known && [...known].sort((a, b) => Date.parse(b.capturedAt) - Date.parse(a.capturedAt)),
    [known],
  );
  return { attachments, mayAdd: details?.rights.contribute ?? false, error, isRefreshing, refresh };
}
