import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Notice } from '@/components/ui/Notice';
import { StatusPill } from '@/components/ui/StatusPill';
import { Typography } from '@/components/ui/Typography';
import type { ShownAttachment } from '@/offline/outbox/overlay';
import { spacing } from '@/theme';
import { formatDateTime } from '@/utils/format';
import { stateOf } from '../describeAttachment';

interface Props {
  attachment: ShownAttachment;
}

/** Who added an attachment, when it was captured and when it arrived. */
export function Evidence({ attachment }: Props) {
  const { t } = useTranslation();
  const { createdByName, signerName, capturedAt, createdAt, late, unsent } = attachment;
  const failure = unsent?.state === 'failed' ? unsent.failure : undefined;
  const facts = [
    signerName && t('media.signedBy', { name: signerName }),
    t('media.captured', { time: formatDateTime(capturedAt) }),
    !unsent && t('media.arrived', { time: formatDateTime(createdAt) }),
  ];
  return (
    <>
      <View style={styles.row}>
        <Avatar name={createdByName} />
        <View style={styles.words}>
          <View style={styles.row}>
            <Typography variant="strong" numberOfLines={1} style={styles.fill}>
              {createdByName}
            </Typography>
            <StatusPill {...stateOf(attachment)} />
          </View>
          <Typography variant="small" color="muted">
            {facts.filter(Boolean).join('\n')}
          </Typography>
        </View>
      </View>
      {late && <Notice tone="warning" icon="time-outline" message={t('media.lateExplained')} />}
      {failure && (
        <Notice
          tone="danger"
          message={failure.cause === 'connection' ? t('common.unreachable') : failure.message}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  words: { flex: 1, gap: spacing.xs },
  fill: { flex: 1 },
});
