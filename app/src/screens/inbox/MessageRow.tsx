import type { InboxMessage } from '@pindocket/contract';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { radius, spacing, useTheme } from '@/theme';
import { formatWhen } from '@/utils/format';
import { MESSAGE_ICONS } from './messageIcons';

interface Props {
  message: InboxMessage;
}

export const MessageRow = memo(function MessageRow({ message }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const { id, kind, title, read } = message;
  const preview = message.body || message.itemTitle || message.fromName;
  const when = formatWhen(message.receivedAt);

  return (
    <Touchable
      aria-label={[!read && t('talk.inbox.unread'), title, preview, when]
        .filter(Boolean)
        .join(', ')}
      onPress={() => navigation.navigate('Message', { messageId: id })}
      style={[
        styles.row,
        {
          backgroundColor: read ? colors.surface : colors.highlight,
          borderBottomColor: colors.border,
        },
      ]}
    >
      <View>
        <Avatar icon={MESSAGE_ICONS[kind]} />
        {!read && (
          <View
            style={[styles.dot, { backgroundColor: colors.danger, borderColor: colors.highlight }]}
          />
        )}
      </View>
      <View style={styles.words}>
        <View style={styles.head}>
          <Typography variant="strong" numberOfLines={2} style={styles.words}>
            {title}
          </Typography>
          <Typography variant="small" color="muted">
            {when}
          </Typography>
        </View>
        <Typography variant="small" color="muted" numberOfLines={2}>
          {preview}
        </Typography>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    padding: spacing.gutter,
    borderBottomWidth: 1,
  },
  dot: {
    position: 'absolute',
    top: 0,
    end: 0,
    width: 13,
    height: 13,
    borderWidth: 2,
    borderRadius: radius.round,
  },
  words: { flex: 1 },
  head: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm, marginBottom: 2 },
});
