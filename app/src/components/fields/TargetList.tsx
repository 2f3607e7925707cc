import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Loading } from '@/components/ui/Loading';
import { spacing } from '@/theme';

/** An item or a person that a lookup can point at. */
export interface Target {
  id: string;
  title: string;
  hint?: string;
}

export interface Choosing {
  selectedId: string | undefined;
  onPick: (target: Target) => void;
}

interface Props extends Choosing {
  targets: Target[];
  arePeople?: boolean;
  notice?: ReactNode;
  isLoading: boolean;
  isLoadingMore?: boolean;
  error: unknown;
  refresh: () => unknown;
  loadMore?: () => void;
}

export function TargetList({ targets, arePeople, notice, selectedId, onPick, ...state }: Props) {
  const { t } = useTranslation();

  function whyEmpty() {
    if (state.isLoading) return <Loading />;
    if (state.error) return <ErrorState error={state.error} onRetry={state.refresh} />;
    return (
      <EmptyState
        icon="search-outline"
        title={t('details.picker.none')}
        message={t('details.picker.noneHint')}
      />
    );
  }

  return (
    <>
      {notice && <View style={styles.notice}>{notice}</View>}
      <FlashList
        data={targets}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={state.loadMore}
        ListEmptyComponent={whyEmpty()}
        ListFooterComponent={state.isLoadingMore ? <Loading inline /> : null}
        renderItem={({ item: target, index }) => (
          <ListRow
            title={target.title}
            subtitle={target.hint}
            divided={index > 0}
            leading={arePeople ? <Avatar name={target.title} size={40} /> : undefined}
            trailing={target.id === selectedId ? <Icon name="checkmark" /> : null}
            onPress={() => onPick(target)}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
});
