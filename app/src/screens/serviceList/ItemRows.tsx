import type { DataItem } from '@pindocket/contract';
import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, RefreshControl, StyleSheet, View } from 'react-native';
import { ItemCard } from '@/components/ItemCard';
import { Button } from '@/components/ui/Button';
import { Loading } from '@/components/ui/Loading';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { useItemList } from '@/hooks/useItemList';
import { spacing, useTheme } from '@/theme';

/** Lets the last row scroll clear of the New button. */
const BUTTON_CLEARANCE = 76;

// New items arrive at the top, where they should be seen and not held out of view.
const STAY_AT_TOP = { disabled: true };

// The list would fill the screen two rows at a time, and lay itself out again after each pair.
const FIRST_DRAW = { initialDrawBatchSize: 8 };

const keyOf = (item: DataItem) => item.id;

interface Props {
  list: ReturnType<typeof useItemList>;
  /** Changes when the user asks for other rows, which start from the top. */
  question: string;
}

export function ItemRows({ list, question }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const rows = useRef<FlashListRef<DataItem>>(null);

  useEffect(() => {
    rows.current?.scrollToOffset({ offset: 0, animated: false });
  }, [question]);

  const open = useCallback(
    ({ id }: DataItem) => navigation.navigate('Details', { itemId: id }),
    [navigation],
  );
  const renderItem = useCallback(
    ({ item }: ListRenderItemInfo<DataItem>) => (
      <View style={styles.row}>
        <ItemCard item={item} onPress={open} />
      </View>
    ),
    [open],
  );

  const more =
    list.error && !list.isLoadingMore ? (
      <Button variant="text" label={t('common.retry')} onPress={list.loadMore} />
    ) : (
      <Loading inline />
    );
  return (
    <FlashList
      ref={rows}
      testID="item-list"
      data={list.items}
      keyExtractor={keyOf}
      renderItem={renderItem}
      overrideProps={FIRST_DRAW}
      onEndReached={list.loadMore}
      onEndReachedThreshold={2}
      maintainVisibleContentPosition={STAY_AT_TOP}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={() => Keyboard.dismiss()}
      refreshControl={
        <RefreshControl
          refreshing={list.isRefreshing}
          onRefresh={() => void list.refresh()}
          tintColor={colors.tint}
          colors={[colors.primary]}
        />
      }
      ListFooterComponent={<View style={styles.foot}>{list.hasMore && more}</View>}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  foot: { minHeight: BUTTON_CLEARANCE },
});
