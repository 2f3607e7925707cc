import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Loading } from '@/components/ui/Loading';
import { Screen } from '@/components/ui/Screen';
import { getAdapters } from '@/device/adapters';
import { useInbox } from '@/hooks/useInbox';
import { useNotificationsRefused } from '@/hooks/useNotificationsRefused';
import { useUnreadCount } from '@/hooks/useUnreadCount';
import { markAllRead } from '@/store/inbox.store';
import { spacing } from '@/theme';
import { MessageRow } from './MessageRow';

export function InboxScreen() {
  const { t } = useTranslation();
  const inbox = useInbox();
  const unread = useUnreadCount();
  const isRefused = useNotificationsRefused();

  return (
    <Screen
      title={t('talk.inbox.title')}
      back={false}
      actions={
        <>
          <IconButton
            icon="refresh-outline"
            size={22}
            label={t('common.refresh')}
            loading={inbox.isRefreshing}
            onPress={inbox.refresh}
          />
          <IconButton
            icon="checkmark-done-outline"
            label={t('talk.inbox.markAllRead')}
            disabled={unread === 0}
            onPress={markAllRead}
          />
        </>
      }
    >
      <FlatList
        data={inbox.messages}
        renderItem={({ item }) => <MessageRow message={item} />}
        refreshing={inbox.isRefreshing}
        onRefresh={inbox.refresh}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          isRefused ? (
            <ListRow
              icon="notifications-off-outline"
              title={t('talk.inbox.refused')}
              subtitle={t('talk.inbox.refusedNext')}
              onPress={() => getAdapters().openSettings()}
            />
          ) : null
        }
        ListEmptyComponent={
          inbox.error ? (
            <ErrorState error={inbox.error} onRetry={inbox.refresh} />
          ) : inbox.isLoading ? (
            <Loading />
          ) : (
            <EmptyState
              icon="mail-open-outline"
              title={t('talk.inbox.empty')}
              message={t('talk.inbox.emptyNext')}
            />
          )
        }
        ListFooterComponent={
          inbox.hasOlder ? (
            <Button
              variant="text"
              label={t('talk.inbox.older')}
              loading={inbox.isLoadingOlder}
              onPress={inbox.loadOlder}
              style={styles.older}
            />
          ) : null
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1 },
  older: { margin: spacing.sm },
});
