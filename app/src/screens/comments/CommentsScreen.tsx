import { useCallback, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, StyleSheet } from 'react-native';
import { ItemPartFallback } from '@/components/ItemPartFallback';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useItemDetails } from '@/hooks/useItemDetails';
import { useOutbox } from '@/hooks/useOutbox';
import type { ScreenProps } from '@/navigation/types';
import type { ShownComment } from '@/offline/outbox/overlay';
import { useConfig } from '@/store/config.store';
import { spacing } from '@/theme';
import { CommentBubble } from './CommentBubble';
import { Composer } from './Composer';

export function CommentsScreen({ route }: ScreenProps<'Comments'>) {
  const { itemId } = route.params;
  const { t } = useTranslation();
  const { user } = useConfig();
  const { queueComment } = useOutbox();
  const state = useItemDetails(itemId);
  const { details, hasParts } = state;
  const list = useRef<FlatList<ShownComment>>(null);
  const newestFirst = useMemo(() => [...(details?.comments ?? [])].reverse(), [details?.comments]);
  const send = useCallback(
    async (text: string) => {
      await queueComment(itemId, text);
      list.current?.scrollToOffset({ offset: 0 });
    },
    [queueComment, itemId],
  );
  if (!details || (!hasParts && !state.error)) {
    return <ItemPartFallback title={t('talk.comments.title')} state={state} />;
  }

  const mayWrite = details.rights.contribute;
  return (
    <Screen
      title={t('talk.comments.title')}
      subtitle={itemId}
      footer={
        mayWrite ? <Composer onSend={send} /> : <Notice message={t('talk.comments.readOnly')} />
      }
    >
      {!hasParts && (
        <Notice
          icon="cloud-offline-outline"
          message={t('talk.comments.notHeld')}
          style={styles.notice}
        />
      )}
      {newestFirst.length === 0 && hasParts ? (
        <ScrollView keyboardDismissMode="on-drag" contentContainerStyle={styles.empty}>
          <EmptyState
            icon="chatbubbles-outline"
            title={t('talk.comments.empty')}
            message={mayWrite ? t('talk.comments.emptyNext') : undefined}
          />
        </ScrollView>
      ) : (
        <FlatList
          ref={list}
          inverted
          tabIndex={0}
          data={newestFirst}
          renderItem={({ item }) => (
            <CommentBubble comment={item} isMine={item.authorId === user.id} />
          )}
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.thread}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { margin: spacing.gutter, marginBottom: 0 },
  empty: { flexGrow: 1 },
  thread: { gap: spacing.sm, padding: spacing.gutter },
});
