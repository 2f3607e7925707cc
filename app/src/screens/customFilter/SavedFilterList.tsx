import type { FieldDef } from '@pindocket/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Typography } from '@/components/ui/Typography';
import { useConfirm } from '@/hooks/useConfirm';
import { type SavedFilter, useSavedFilters } from '@/store/savedFilters.store';
import { spacing } from '@/theme';
import { describeRow, toRows } from '@/utils/filterRows';

interface Props {
  serviceId: string;
  fields: readonly FieldDef[];
}

export function SavedFilterList({ serviceId, fields }: Props) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { filters, remove } = useSavedFilters(serviceId);

  async function askToRemove({ id, name }: SavedFilter) {
    const question = { title: t('filter.deleteTitle', { name }), confirmLabel: t('common.delete') };
    if (await confirm({ ...question, destructive: true })) await remove(id);
  }

  if (filters.length === 0) return null;
  return (
    <>
      <Typography role="heading" variant="label" color="muted">
        {t('filter.saved')}
      </Typography>
      <Card flush>
        {filters.map((filter, index) => (
          <ListRow
            key={filter.id}
            icon="bookmark-outline"
            title={filter.name}
            subtitle={toRows(filter, fields).map(describeRow).join(' · ')}
            divided={index > 0}
            style={styles.row}
            trailing={
              <IconButton
                icon="trash-outline"
                size={20}
                color="dangerText"
                label={t('filter.delete', { name: filter.name })}
                onPress={() => askToRemove(filter)}
              />
            }
          />
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingEnd: spacing.xs, paddingVertical: spacing.sm },
});
