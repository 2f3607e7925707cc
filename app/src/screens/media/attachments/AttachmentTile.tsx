import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Thumbnail } from '@/components/media/Thumbnail';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { StatusPill } from '@/components/ui/StatusPill';
import { Typography } from '@/components/ui/Typography';
import { whereaboutsOf } from '@/hooks/useMediaSource';
import { useUploadProgress } from '@/hooks/useUploadProgress';
import type { ShownAttachment } from '@/offline/outbox/overlay';
import { radius, spacing, useTheme } from '@/theme';
import { formatDateTime } from '@/utils/format';
import { formatDuration } from '@/utils/formatDuration';
import { stateOf, titleOf } from '../describeAttachment';

interface Props {
  attachment: ShownAttachment;
  onOpen: (attachmentId: string) => void;
}

export const AttachmentTile = memo(function AttachmentTile({ attachment, onOpen }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { id, durationMs, late, signerName, createdByName, uploadState } = attachment;
  const progress = useUploadProgress(attachment.unsent?.id);
  const title = titleOf(attachment);
  const person = signerName ?? createdByName;
  const time = formatDateTime(attachment.capturedAt);
  const state = stateOf(attachment);
  const facts = [title, person, time, state.label, ...(late ? [t('media.late')] : [])];

  return (
    <Card flush aria-label={facts.join(', ')} onPress={() => onOpen(id)} style={styles.card}>
      <View>
        <Thumbnail key={id} media={whereaboutsOf(attachment)} style={styles.picture} />
        <View style={styles.pills}>
          <StatusPill {...state} />
          {late && <StatusPill label={t('media.late')} tone="warning" />}
        </View>
        {durationMs ? (
          <View style={[styles.length, { backgroundColor: colors.stage }]}>
            <Icon name="play" size={11} color="onStage" />
            <Typography variant="caption" color="onStage">
              {formatDuration(durationMs)}
            </Typography>
          </View>
        ) : null}
        {uploadState === 'uploading' && (
          <View style={styles.progress}>
            <ProgressBar fraction={progress ?? 0} label={state.label} />
          </View>
        )}
      </View>
      <View style={styles.words}>
        <Typography variant="label" numberOfLines={2}>
          {title}
        </Typography>
        <Typography variant="small" color="muted" numberOfLines={1}>
          {person}
        </Typography>
        <Typography variant="caption" color="muted">
          {time}
        </Typography>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flex: 1, margin: spacing.md / 2 },
  picture: {
    aspectRatio: 4 / 3,
    borderTopLeftRadius: radius.card - 1,
    borderTopRightRadius: radius.card - 1,
  },
  pills: { position: 'absolute', inset: spacing.sm, gap: spacing.xs },
  length: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radius.round,
    opacity: 0.8,
  },
  progress: { position: 'absolute', left: spacing.sm, right: spacing.sm, bottom: -spacing.xs },
  words: { paddingHorizontal: spacing.md, paddingVertical: 10 },
});
