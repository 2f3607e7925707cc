import { isToday } from 'date-fns/isToday';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { ShownComment } from '@/offline/outbox/overlay';
import { TOUCH_TARGET, radius, spacing, useTheme } from '@/theme';
import { formatDateTime, formatTime } from '@/utils/format';

interface Props {
  comment: ShownComment;
  isMine: boolean;
}

export const CommentBubble = memo(function CommentBubble({ comment, isMine }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const { authorName, text, capturedAt, late, pending, unsent } = comment;
  const when = isToday(capturedAt) ? formatTime(capturedAt) : formatDateTime(capturedAt);
  const quiet = isMine ? 'onBrandMuted' : 'muted';

  return (
    <View role="article" style={isMine ? styles.mine : styles.theirs}>
      <View
        style={[
          styles.bubble,
          isMine
            ? [styles.myCorner, { backgroundColor: colors.primary }]
            : [styles.theirCorner, { backgroundColor: colors.surface, borderColor: colors.border }],
        ]}
      >
        {!isMine && (
          <Typography variant="label" color="tint" numberOfLines={1}>
            {authorName}
          </Typography>
        )}
        <Typography selectable color={isMine ? 'onPrimary' : 'text'}>
          {text}
        </Typography>
        <View style={styles.foot}>
          <Typography variant="caption" color={quiet} style={styles.when}>
            {late ? `${t('talk.late')} · ${when}` : when}
          </Typography>
          {isMine && (
            <View accessible role="img" aria-label={t(pending ? 'talk.waiting' : 'talk.sent')}>
              <Icon name={pending ? 'time-outline' : 'checkmark'} size={14} color={quiet} />
            </View>
          )}
        </View>
      </View>
      {unsent?.state === 'failed' && (
        <Touchable onPress={() => navigation.navigate('UnsentWork')} style={styles.failure}>
          <Icon name="alert-circle" size={18} color="dangerText" />
          <Typography variant="label" color="dangerText">
            {t('talk.comments.review')}
          </Typography>
        </Touchable>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  mine: { alignItems: 'flex-end' },
  theirs: { alignItems: 'flex-start' },
  bubble: {
    maxWidth: '84%',
    gap: 2,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radius.card,
  },
  myCorner: { borderBottomEndRadius: spacing.xs },
  theirCorner: { borderBottomStartRadius: spacing.xs, borderWidth: 1 },
  foot: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: spacing.xs },
  when: { flexShrink: 1 },
  failure: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
