import { type ServiceConfig, valuesFromConditions } from '@pindocket/contract';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { PartialListNotice } from '@/components/offline/PartialListNotice';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useItemList } from '@/hooks/useItemList';
import type { ServiceListParams } from '@/navigation/types';
import { useRuleContext, useService } from '@/store/config.store';
import { radius, spacing, useTheme } from '@/theme';
import { describeError } from '@/utils/describeError';
import { inSentence } from '@/utils/format';
import { FilterChips } from './FilterChips';
import { ItemRows } from './ItemRows';
import { NoRows } from './NoRows';
import { useListFilters } from './useListFilters';

interface Props {
  route: { params: ServiceListParams };
}

export function ServiceListScreen({ route: { params } }: Props) {
  const { t } = useTranslation();
  const service = useService(params.serviceId);
  if (service)
    return <ServiceList key={JSON.stringify(params)} service={service} params={params} />;
  return (
    <Screen title="">
      <EmptyState
        icon="lock-closed-outline"
        title={t('list.goneTitle')}
        message={t('list.goneMessage')}
      />
    </Screen>
  );
}

function ServiceList({ service, params }: { service: ServiceConfig; params: ServiceListParams }) {
  const { t } = useTranslation();
  const { shadows } = useTheme();
  const navigation = useAppNavigation();
  const context = useRuleContext();
  const filters = useListFilters(service, params);
  const list = useItemList(service.id, filters.selection);
  const { link } = params;
  const hasRows = list.items.length > 0;

  const create = () =>
    navigation.navigate('NewItem', {
      serviceId: service.id,
      values: link && valuesFromConditions(service, link.conditions, context),
      titles: link?.titles,
    });

  return (
    <Screen
      title={service.name}
      actions={
        <IconButton
          icon="refresh-outline"
          size={22}
          label={t('common.refresh')}
          loading={list.isRefreshing}
          onPress={list.refresh}
        />
      }
    >
      <View style={styles.search}>
        {link && (
          <Notice
            icon="link-outline"
            message={[link.label, ...Object.values(link.titles)].join(' · ')}
          />
        )}
        <SearchField
          label={t('list.search', { service: inSentence(service.name) })}
          value={filters.search}
          onChangeText={filters.setSearch}
        />
      </View>
      <FilterChips service={service} filters={filters} />
      {list.isPartial && (
        <View style={styles.notice}>
          <PartialListNotice />
        </View>
      )}
      {hasRows && list.error && (
        <Notice tone="danger" message={describeError(list.error)} style={styles.notice} />
      )}
      <View style={styles.fill}>
        {hasRows ? (
          <ItemRows list={list} question={JSON.stringify(filters.selection)} />
        ) : (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.grow}>
            <NoRows list={list} filters={filters} canCreate={service.canCreate} />
          </ScrollView>
        )}
        {service.canCreate && (
          <Button
            variant="accent"
            icon="add"
            label={t('list.new')}
            onPress={create}
            style={[styles.new, { boxShadow: shadows.raised }]}
          />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  search: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: 14 },
  notice: { marginHorizontal: spacing.gutter, marginBottom: spacing.md },
  new: {
    position: 'absolute',
    end: spacing.gutter,
    bottom: spacing.gutter,
    paddingEnd: spacing.lg,
    borderRadius: radius.card,
  },
});
