import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { type Whereabouts, playable, thumbnail, wholeFile } from '@/offline/media/sources';
import type { ShownAttachment } from '@/offline/outbox/overlay';

const FINDERS = { thumbnail, wholeFile, playable };

export function whereaboutsOf({ type, url, thumbUrl, unsent }: ShownAttachment): Whereabouts {
  return { type, url, thumbUrl, file: unsent?.payload.file, thumbFile: unsent?.payload.thumbFile };
}

/** What a view or a player is given for an attachment, from the phone where it can be. */
export function useMediaSource(use: keyof typeof FINDERS, media: Whereabouts) {
  const { data, error, refetch } = useQuery({
    queryKey: ['media', use, media],
    queryFn: () => FINDERS[use](media),
    // The file may be moved or evicted once nothing shows it.
    gcTime: 0,
    staleTime: Infinity,
    // The picture stays in view as its upload is confirmed.
    placeholderData: keepPreviousData,
  });
  return { source: data ?? undefined, error, retry: refetch };
}
