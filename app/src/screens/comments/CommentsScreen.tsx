import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type FlatList, StyleSheet } from 'react-native';
import { ItemPartFallback } from '@/components/ItemPartFallback';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useItemFetch, useRights } from '@/hooks/useItemDetails';
import { useOutbox } from '@/hooks/useOutbox';
import type { ScreenProps } from '@/navigation/types';
import type { ShownComment } from '@/offline/outbox/overlay';
import { spacing } from '@/theme';
import { Composer } from './Composer';
import { Thread } from './Thread';

export function CommentsScreen({ route }: ScreenProps<'Comments'>) {
  const { itemId } = route.params;
  const { t } = useTranslation();
  const { queueComment } = useOutbox();
  const state = useItemFetch(itemId);
  const { hasParts } = state;
  const rights = useRights(itemId);
  const list = useRef<FlatList<ShownComment>>(null);
  const send = useCallback(
    async (text: string) => {
      await queueComment(itemId, text);
      list.current?.scrollToOffset({ offset: 0 });
    },
    [queueComment, itemId],
  );
  if (!rights || (!hasParts && !state.error)) {
    return <ItemPartFallback title={t('talk.comments.title')} state={state} />;
  }

  return (
    <Screen
      title={t('talk.comments.title')}
      subtitle={itemId}
      footer={
        rights.contribute ? (
          <Composer onSend={send} />
        ) : (
          <Notice message={t('talk.comments.readOnly')} />
        )
      }
    >
      {!hasParts && (
        <Notice
          icon="cloud-offline-outline"
          message={t('talk.comments.notHeld')}
          style={styles.notice}
        />
      )}
      <Thread ref={list} itemId={itemId} hasParts={hasParts} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { margin: spacing.gutter, marginBottom: 0 },
});
