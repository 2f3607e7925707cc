import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { useShareAttachment } from '@/hooks/useShareAttachment';
import type { ShownAttachment } from '@/offline/outbox/overlay';
import { formatBytes } from '@/utils/format';
import { titleOf } from '../describeAttachment';

interface Props {
  attachment: ShownAttachment;
}

export function ShareButton({ attachment }: Props) {
  const { t } = useTranslation();
  const { share, isSharing } = useShareAttachment(attachment);
  return (
    <IconButton icon="share-outline" label={t('media.share')} loading={isSharing} onPress={share} />
  );
}

/** A document that is not a picture is read in another app. */
export function DocumentCover({ attachment }: Props) {
  const { t } = useTranslation();
  const { share, isSharing } = useShareAttachment(attachment);
  const label = t('media.openDocument');
  return (
    <EmptyState
      icon="document-text-outline"
      title={titleOf(attachment)}
      message={formatBytes(attachment.sizeBytes)}
      action={{ label, icon: 'open-outline', loading: isSharing, onPress: share }}
    />
  );
}
