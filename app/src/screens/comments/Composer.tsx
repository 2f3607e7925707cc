import { LIMITS } from '@pindocket/contract';
import { useRoute } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Typography } from '@/components/ui/Typography';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useTypedComment } from '@/hooks/useTypedComment';
import type { ScreenProps } from '@/navigation/types';
import { TOUCH_TARGET, spacing, typeScale, useTheme } from '@/theme';

const COUNTED_FROM = LIMITS.commentLength * 0.9;

interface Props {
  onSend: (text: string) => Promise<void>;
}

export const Composer = memo(function Composer({ onSend }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { itemId } = useRoute<ScreenProps<'Comments'>['route']>().params;
  const [text, setText] = useTypedComment(itemId);
  useDiscardGuard(text.trim() !== '', t('talk.discardTitle'), { isBackedUp: true });

  // The words leave the box only once they are stored, and any typed meanwhile stay.
  async function send() {
    await onSend(text.trim());
    setText((typed) => (typed.startsWith(text) ? typed.slice(text.length) : typed));
  }

  return (
    <View>
      <View style={styles.row}>
        <View style={[styles.box, { backgroundColor: colors.readOnly }]}>
          {/* An unseen copy of the words makes the box grow and shrink alike on every platform. */}
          <Typography aria-hidden style={[styles.words, styles.copy]}>
            {`${text} `}
          </Typography>
          <TextInput
            autoFocus
            multiline
            aria-label={t('talk.comments.write')}
            placeholder={t('talk.comments.write')}
            placeholderTextColor={colors.readOnlyText}
            maxLength={LIMITS.commentLength}
            maxFontSizeMultiplier={2}
            value={text}
            onChangeText={setText}
            style={[StyleSheet.absoluteFill, styles.words, { color: colors.text }]}
          />
        </View>
        <IconButton
          icon="send"
          size={20}
          color="onPrimary"
          fill="primary"
          label={t('common.send')}
          disabled={text.trim() === ''}
          onPress={send}
        />
      </View>
      {text.length >= COUNTED_FROM && (
        <Typography variant="caption" color="muted" style={styles.count}>
          {t('talk.length', { used: text.length, limit: LIMITS.commentLength })}
        </Typography>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  box: { flex: 1, maxHeight: 114, borderRadius: TOUCH_TARGET / 2 },
  words: {
    ...typeScale.body,
    paddingHorizontal: spacing.gutter,
    paddingTop: 13,
    paddingBottom: 13,
    borderRadius: TOUCH_TARGET / 2,
    textAlignVertical: 'top',
  },
  copy: { opacity: 0, flexShrink: 1, overflow: 'hidden' },
  count: { paddingTop: spacing.xs, paddingHorizontal: spacing.gutter },
});
