import type { Destination } from '@/offline/media/captures';
import { RecordVoiceScreen } from '@/screens/media/RecordVoiceScreen';
import { SignatureScreen } from '@/screens/media/SignatureScreen';
import { AnnotateScreen } from '@/screens/media/annotate/AnnotateScreen';
import { AttachmentsScreen } from '@/screens/media/attachments/AttachmentsScreen';
import { CameraScreen } from '@/screens/media/camera/CameraScreen';
import { AttachmentScreen } from '@/screens/media/viewer/AttachmentScreen';
import { Stack } from '../stack';

export type MediaRoutes = {
  Attachments: { itemId: string };
  Attachment: { itemId: string; attachmentId: string };
  Camera: { destination: Destination; oneShot?: boolean };
  Annotate: { destination: Destination; photoId: string };
  RecordVoice: { itemId: string };
  Signature: { itemId: string; actionLabel?: string };
};

/** A stroke or a drag to the right must not swipe the screen away. */
const NO_SWIPE = { gestureEnabled: false };

export const mediaScreens = (
  <>
    <Stack.Screen name="Attachments" component={AttachmentsScreen} />
    <Stack.Screen name="Attachment" component={AttachmentScreen} options={NO_SWIPE} />
    <Stack.Screen name="Camera" component={CameraScreen} options={{ animation: 'fade' }} />
    <Stack.Screen name="Annotate" component={AnnotateScreen} options={NO_SWIPE} />
    <Stack.Screen name="RecordVoice" component={RecordVoiceScreen} />
    <Stack.Screen name="Signature" component={SignatureScreen} options={NO_SWIPE} />
  </>
);
