import { Box, SimpleGrid } from '@mantine/core';
import type { DataItem, FieldDef, Values } from '@pindocket/contract';
import { FieldInput } from '@/components/form/FieldInput';
import { Section } from '@/components/ui/Section';
import { useService } from '@/hooks/useService';
import { useSession } from '@/hooks/useSession';
import type { Binding } from '@/utils/binding';
import { formatField } from '@/utils/format';
import { inGroups } from '@/utils/groups';

interface Props {
  bind: Binding<Values>;
  item?: DataItem;
  mayEdit: boolean;
}

export function ItemFields({ bind, item, mayEdit }: Props) {
  const service = useService();
  const { user } = useSession();

  function input(field: FieldDef) {
    const isEditable = mayEdit && (field.editable || user.admin);
    return (
      <Box
        key={field.key}
        style={{
          gridColumn: field.multiline || field.key === service.titleField ? '1 / -1' : undefined,
        }}
      >
        <FieldInput
          field={field}
          label={field.label}
          required={isEditable && field.required}
          disabled={!isEditable}
          description={isEditable && !field.editable ? 'Read-only in the app.' : undefined}
          known={item && { value: String(item.values[field.key]), label: formatField(item, field) }}
          bind={bind.at(field.key)}
        />
      </Box>
    );
  }

  return inGroups(service.fields).map(([name, fields]) => (
    <Section key={name} title={name}>
      <SimpleGrid minColWidth={230}>{fields.map(input)}</SimpleGrid>
    </Section>
  ));
}
