import type { ServiceConfig } from '@pindocket/contract';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { useSheet } from '@/hooks/useSheet';
import { CustomFilterSheet } from '@/screens/customFilter/CustomFilterSheet';
import { spacing } from '@/theme';
import { useChipInView } from './useChipInView';
import type { ListFilters } from './useListFilters';

interface Props {
  service: ServiceConfig;
  filters: ListFilters;
}

export function FilterChips({ service, filters }: Props) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const { preset, custom, activeSaved } = filters;
  const { row, measure } = useChipInView((activeSaved ?? preset)?.id);

  async function editCustom() {
    const applied = await sheet.open<ListFilters['custom']>((close) => (
      <CustomFilterSheet service={service} current={custom} onApply={close} />
    ));
    if (applied !== undefined) filters.chooseCustom(applied);
  }

  return (
    <ScrollView
      ref={row}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.chips}
    >
      <Chip
        icon="options-outline"
        label={t('filter.title')}
        highlighted={custom !== null && !activeSaved}
        onPress={editCustom}
      />
      {service.presetFilters.map((filter) => (
        <Chip
          key={filter.id}
          label={filter.name}
          selected={filter === preset}
          onLayout={(event) => measure(filter.id, event)}
          onPress={() => filters.choosePreset(filter === preset ? undefined : filter.id)}
        />
      ))}
      {filters.saved.map((filter) => (
        <Chip
          key={filter.id}
          icon="bookmark-outline"
          label={filter.name}
          selected={filter === activeSaved}
          onLayout={(event) => measure(filter.id, event)}
          onPress={() => filters.chooseCustom(filter === activeSaved ? null : filter)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: 6 },
});
