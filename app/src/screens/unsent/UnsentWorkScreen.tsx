import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DraftsSection } from '@/components/drafts/DraftsSection';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loading } from '@/components/ui/Loading';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Typography } from '@/components/ui/Typography';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useOutbox } from '@/hooks/useOutbox';
import { useUnreadableWork } from '@/hooks/useUnreadableWork';
import { useUnsentCount } from '@/hooks/useUnsentCount';
import { useUnsentWork } from '@/hooks/useUnsentWork';
import { spacing } from '@/theme';
import { OpCard } from './OpCard';
import { UnreadableCard } from './UnreadableCard';

export function UnsentWorkScreen() {
  const { t } = useTranslation();
  const outbox = useOutbox();
  const isOnline = useIsOnline();
  const isEmpty = useUnsentCount() === 0;
  const { ops, isLoaded } = useUnsentWork();
  const unreadable = useUnreadableWork();
  const changes = ops.length + unreadable.length;

  const header = (
    <View style={styles.header}>
      {!isOnline && (
        <Notice tone="warning" icon="cloud-offline-outline" message={t('offline.unsent.offline')} />
      )}
      <DraftsSection />
      {changes > 0 && (
        <Typography role="heading" variant="heading">
          {t('offline.unsent.changes', { count: changes })}
        </Typography>
      )}
    </View>
  );

  return (
    <Screen
      title={t('offline.unsent.title')}
      banner={false}
      footer={
        ops.some(({ failure }) => failure) && (
          <Button
            label={t('offline.unsent.retryAll')}
            icon="refresh-outline"
            onPress={outbox.retryAll}
          />
        )
      }
    >
      {!isLoaded && <Loading />}
      {isLoaded && isEmpty && (
        <EmptyState
          icon="cloud-done-outline"
          title={t('offline.unsent.emptyTitle')}
          message={t('offline.unsent.emptyMessage')}
        />
      )}
      {isLoaded && !isEmpty && (
        <FlashList
          data={ops}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <OpCard op={item} />}
          ListHeaderComponent={header}
          ListFooterComponent={
            <>
              {unreadable.map((record) => (
                <UnreadableCard key={record.name} record={record} />
              ))}
            </>
          }
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.list}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { padding: spacing.gutter },
  header: { gap: spacing.md, marginBottom: spacing.md },
});
