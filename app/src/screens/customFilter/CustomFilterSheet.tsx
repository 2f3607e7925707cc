import { LIMITS, type ServiceConfig, filterableFields } from '@pindocket/contract';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Sheet } from '@/components/sheets/Sheet';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Notice } from '@/components/ui/Notice';
import { Typography } from '@/components/ui/Typography';
import { useSheet } from '@/hooks/useSheet';
import type { SavedFilter } from '@/store/savedFilters.store';
import { spacing, useTheme } from '@/theme';
import { type CustomFilter, type FilterRow, blankRow, toFilter, toRows } from '@/utils/filterRows';
import { ConditionRow } from './ConditionRow';
import { NameSheet } from './NameSheet';
import { SavedFilterList } from './SavedFilterList';

let lastKey = 0;
const keyed = (rows: FilterRow[]) => rows.map((row) => ({ key: ++lastKey, row }));

interface Props {
  service: ServiceConfig;
  current: CustomFilter | SavedFilter | null;
  /** `null` takes the filter off the list. */
  onApply: (filter: CustomFilter | SavedFilter | null) => void;
}

export function CustomFilterSheet({ service, current, onApply }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const sheet = useSheet();
  const fields = filterableFields(service);
  const firstRow = () => keyed(fields.slice(0, 1).map(blankRow));
  const [entries, setEntries] = useState(() =>
    current ? keyed(toRows(current, fields)) : firstRow(),
  );
  const [showsFaults, setShowsFaults] = useState(false);
  const isFull = entries.length >= LIMITS.conditions;

  function checkedFilter() {
    const filter = toFilter(entries.map(({ row }) => row));
    setShowsFaults(!filter);
    return filter;
  }

  function apply() {
    const filter = checkedFilter();
    if (filter) onApply(entries.length > 0 ? filter : null);
  }

  async function save() {
    const filter = checkedFilter();
    if (!filter) return;
    const initialName = current && 'name' in current ? current.name : undefined;
    const saved = await sheet.open<SavedFilter>((close) => (
      <NameSheet serviceId={service.id} filter={filter} initialName={initialName} onSaved={close} />
    ));
    if (saved) onApply(saved);
  }

  const footer = (
    <ButtonRow>
      <Button
        grow
        variant="outline"
        label={t('filter.save')}
        disabled={entries.length === 0}
        onPress={save}
      />
      <Button grow label={t('filter.apply')} onPress={apply} />
    </ButtonRow>
  );

  return (
    <Sheet title={t('filter.title')} footer={footer}>
      {entries.map(({ key, row }, index) => (
        <Fragment key={key}>
          {index > 0 && (
            <View style={styles.and}>
              <Typography variant="label" color="muted">
                {t('filter.and')}
              </Typography>
              <View style={[styles.rule, { backgroundColor: colors.border }]} />
            </View>
          )}
          <ConditionRow
            row={row}
            position={index + 1}
            fields={fields}
            showsFaults={showsFaults}
            onChange={(changed) =>
              setEntries((all) =>
                all.map((entry) => (entry.key === key ? { key, row: changed } : entry)),
              )
            }
            onRemove={() => setEntries((all) => all.filter((entry) => entry.key !== key))}
          />
        </Fragment>
      ))}
      {isFull && <Notice message={t('filter.atLimit', { limit: LIMITS.conditions })} />}
      <View style={styles.links}>
        <Button
          variant="text"
          icon="add"
          label={t('filter.add')}
          disabled={isFull}
          onPress={() => setEntries([...entries, ...firstRow()])}
        />
        {current && (
          <Button variant="text" label={t('filter.reset')} onPress={() => onApply(null)} />
        )}
      </View>
      <SavedFilterList serviceId={service.id} fields={fields} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  and: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  rule: { flex: 1, height: 1 },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginHorizontal: -spacing.md,
    marginVertical: -spacing.xs,
  },
});
