import { pathOf, routes } from '@pindocket/contract';
import { useQuery } from '@tanstack/react-query';
import { toPhoto } from '@/device/media/pictures';
import type { Destination } from '@/offline/media/captures';
import { unsentPath } from '@/offline/media/folders';
import { type Whereabouts, wholeFile } from '@/offline/media/sources';

const copyOf = async (photo: Omit<Whereabouts, 'type'>) => toPhoto((await wholeFile(photo)).uri);

/** An upright working copy, which stays where it is if the original is uploaded meanwhile. */
export function usePhotoToAnnotate(destination: Destination, attachmentId: string) {
  const { data, error, refetch } = useQuery({
    queryKey: ['media', 'workingCopy', destination, attachmentId],
    queryFn: () =>
      copyOf({ file: unsentPath(attachmentId, 'jpg') }).catch((failure: unknown) => {
        if (!('itemId' in destination)) throw failure;
        const params = { id: destination.itemId, attachmentId };
        return copyOf({ url: pathOf(routes.getAttachmentFile, params) });
      }),
    gcTime: 0,
    staleTime: 'static',
  });
  return { photo: data, error, retry: refetch };
}
