import type { Destination } from '@/offline/media/captures';

export type MediaRoutes = {
  Attachments: { itemId: string };
  Attachment: { itemId: string; attachmentId: string };
  Camera: { destination: Destination; oneShot?: boolean };
  Annotate: { destination: Destination; photoId: string };
  RecordVoice: { itemId: string };
  Signature: { itemId: string; actionLabel?: string };
};

export const mediaScreens = <></>;
