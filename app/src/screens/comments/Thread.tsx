import { type Ref, useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, type ListRenderItemInfo, ScrollView, StyleSheet } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { useShownDetails } from '@/hooks/useItemDetails';
import type { ShownComment } from '@/offline/outbox/overlay';
import { useConfig } from '@/store/config.store';
import { spacing } from '@/theme';
import { CommentBubble } from './CommentBubble';

interface Props {
  itemId: string;
  /** Without them, an empty thread says nothing of what the server has. */
  hasParts: boolean;
  ref: Ref<FlatList<ShownComment>>;
}

/** Hears of unsent comments by itself, so that the screen around it is not drawn again for each. */
export function Thread({ itemId, hasParts, ref }: Props) {
  const { t } = useTranslation();
  const { user } = useConfig();
  const details = useShownDetails(itemId);
  const newestFirst = useMemo(() => [...(details?.comments ?? [])].reverse(), [details?.comments]);
  const renderItem = useCallback(
    ({ item }: ListRenderItemInfo<ShownComment>) => (
      <CommentBubble comment={item} isMine={item.authorId === user.id} />
    ),
    [user.id],
  );

  if (newestFirst.length === 0 && hasParts) {
    return (
      <ScrollView keyboardDismissMode="on-drag" contentContainerStyle={styles.empty}>
        <EmptyState
          icon="chatbubbles-outline"
          title={t('talk.comments.empty')}
          message={details?.rights.contribute ? t('talk.comments.emptyNext') : undefined}
        />
      </ScrollView>
    );
  }
  return (
    <FlatList
      ref={ref}
      inverted
      tabIndex={0}
      data={newestFirst}
      renderItem={renderItem}
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.thread}
    />
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1 },
  thread: { gap: spacing.sm, padding: spacing.gutter },
});
