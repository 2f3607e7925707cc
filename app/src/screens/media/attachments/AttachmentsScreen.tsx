import { FlashList } from '@shopify/flash-list';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { IconButton } from '@/components/ui/IconButton';
import { Loading } from '@/components/ui/Loading';
import { Screen } from '@/components/ui/Screen';
import type { ScreenProps } from '@/navigation/types';
import { spacing } from '@/theme';
import { useAttachments } from '../useAttachments';
import { AttachmentTile } from './AttachmentTile';
import { useAddMenu } from './useAddMenu';

export function AttachmentsScreen({ navigation, route }: ScreenProps<'Attachments'>) {
  const { itemId } = route.params;
  const { t } = useTranslation();
  const { attachments, mayAdd, error, isRefreshing, refresh } = useAttachments(itemId);
  const addMenu = useAddMenu(itemId);
  const open = useCallback(
    (attachmentId: string) => navigation.navigate('Attachment', { itemId, attachmentId }),
    [navigation, itemId],
  );

  function content() {
    if (!attachments) return error ? <ErrorState error={error} onRetry={refresh} /> : <Loading />;
    if (attachments.length === 0) {
      const message = t(mayAdd ? 'media.emptyHint' : 'media.emptyReadOnly');
      return <EmptyState icon="images-outline" title={t('media.empty')} message={message} />;
    }
    return (
      <FlashList
        data={attachments}
        numColumns={2}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <AttachmentTile attachment={item} onOpen={open} />}
        // A new capture goes on top, where it should be seen.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshing={isRefreshing}
        onRefresh={() => void refresh()}
        contentContainerStyle={styles.grid}
      />
    );
  }

  return (
    <Screen
      title={t('media.attachments')}
      subtitle={itemId}
      actions={
        <IconButton
          icon="refresh-outline"
          label={t('common.refresh')}
          loading={isRefreshing}
          onPress={refresh}
        />
      }
      footer={
        mayAdd && (
          <Button
            icon="add"
            label={t('media.add')}
            loading={addMenu.isAdding}
            onPress={addMenu.open}
          />
        )
      }
    >
      {content()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { padding: spacing.gutter - spacing.md / 2 },
});
