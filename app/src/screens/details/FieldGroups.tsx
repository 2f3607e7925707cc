import type { FieldDef } from '@pindocket/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FormFields } from '@/components/fields/FormFields';
import { Card } from '@/components/ui/Card';
import { Typography } from '@/components/ui/Typography';
import type { DraftForm } from '@/hooks/details/useDraftForm';
import { spacing } from '@/theme';

interface Props {
  form: DraftForm;
  isEditable: (field: FieldDef) => boolean;
  /** Locks the fields, since what was typed during a save would be no part of it. */
  isSaving: boolean;
}

/** A card for each group, in the order in which the fields first name them. */
export function FieldGroups({ form: { control, fields }, isEditable, isSaving }: Props) {
  const { t } = useTranslation();
  const groupOf = (field: FieldDef) => field.group ?? t('details.ungrouped');
  const groups = new Map<string, FieldDef[]>();
  for (const field of fields)
    groups.set(groupOf(field), [...(groups.get(groupOf(field)) ?? []), field]);

  return [...groups].map(([name, members]) => (
    <Card key={name} style={[styles.group, isSaving && styles.locked]}>
      <Typography role="heading" variant="strong">
        {name}
      </Typography>
      <FormFields control={control} fields={members} isEditable={isEditable} />
    </Card>
  ));
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm, paddingTop: 14 },
  locked: { pointerEvents: 'none' },
});
