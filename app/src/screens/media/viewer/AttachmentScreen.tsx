import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { IconButton } from '@/components/ui/IconButton';
import { Loading } from '@/components/ui/Loading';
import { Screen } from '@/components/ui/Screen';
import { Typography } from '@/components/ui/Typography';
import { useOutbox } from '@/hooks/useOutbox';
import type { ScreenProps } from '@/navigation/types';
import { spacing } from '@/theme';
import { titleOf } from '../describeAttachment';
import { useAttachments } from '../useAttachments';
import { Evidence } from './Evidence';
import { MediaStage } from './MediaStage';
import { DocumentCover, ShareButton } from './Sharing';

export function AttachmentScreen({ navigation, route }: ScreenProps<'Attachment'>) {
  const { itemId, attachmentId } = route.params;
  const { t } = useTranslation();
  const outbox = useOutbox();
  const { attachments, mayAdd, error, refresh } = useAttachments(itemId);
  const index = attachments?.findIndex(({ id }) => id === attachmentId) ?? -1;
  const attachment = attachments?.[index];

  if (!attachment) {
    const waiting = error ? <ErrorState error={error} onRetry={refresh} /> : <Loading />;
    return (
      <Screen title={t('media.attachments')}>
        {attachments ? <EmptyState icon="images-outline" title={t('media.gone')} /> : waiting}
      </Screen>
    );
  }

  function stepButton(step: -1 | 1) {
    const neighbour = attachments?.[index + step];
    return (
      <IconButton
        icon={step < 0 ? 'chevron-back' : 'chevron-forward'}
        label={t(step < 0 ? 'media.previous' : 'media.next')}
        color="tint"
        fill="well"
        disabled={!neighbour}
        onPress={() => navigation.setParams({ attachmentId: neighbour?.id })}
      />
    );
  }

  const annotate = () =>
    navigation.navigate('Annotate', { destination: { itemId }, photoId: attachmentId });
  const Stage = attachment.type === 'document' && !attachment.thumbUrl ? DocumentCover : MediaStage;
  const footer = (
    <>
      <Evidence attachment={attachment} />
      {attachment.uploadState === 'failed' && (
        <Button
          variant="outline"
          label={t('media.retryUpload')}
          onPress={() => outbox.retry(attachmentId)}
        />
      )}
      <View style={styles.row}>
        {stepButton(-1)}
        <View style={styles.middle}>
          {attachment.type === 'photo' && mayAdd ? (
            <Button icon="brush-outline" label={t('media.annotate')} onPress={annotate} />
          ) : (
            <Typography color="muted" centered>
              {t('media.position', { position: index + 1, total: attachments.length })}
            </Typography>
          )}
        </View>
        {stepButton(1)}
      </View>
    </>
  );

  return (
    <Screen
      title={titleOf(attachment)}
      actions={<ShareButton attachment={attachment} />}
      footer={footer}
    >
      <Stage key={attachmentId} attachment={attachment} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  middle: { flex: 1 },
});
