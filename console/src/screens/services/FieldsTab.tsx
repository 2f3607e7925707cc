import { Stack } from '@mantine/core';
import { Row } from '@/components/form/Row';
import { SelectField, SelectManyField } from '@/components/form/SelectField';
import { Section } from '@/components/ui/Section';
import { fieldOptions } from '@/utils/options';
import { FieldListEditor } from './FieldListEditor';
import type { TabProps } from './serviceForm';

export function FieldsTab({ bind, services }: TabProps) {
  const { fields } = bind.value;
  return (
    <Stack gap="lg">
      <Section
        title="Fields"
        description="Values are stored under a field’s key. A removed field keeps them, and they return with its key."
      >
        <FieldListEditor bind={bind.at('fields')} services={services} noun="field" />
      </Section>
      <Section title="Fields with a job">
        <Row>
          <SelectField
            label="Title"
            required
            description="Names the item everywhere."
            options={fieldOptions(fields, 'text')}
            bind={bind.at('titleField')}
          />
          <SelectField
            label="Tag"
            description="Unique, and found by scanning a label that is already on the equipment."
            options={fieldOptions(fields, 'text')}
            bind={bind.at('tagField')}
          />
        </Row>
        <Row>
          <SelectManyField
            label="Shown in lists"
            options={fieldOptions(fields)}
            bind={bind.at('listFields')}
          />
          <SelectManyField
            label="Position comes from"
            description="For an item with no coordinates of its own."
            options={fieldOptions(fields, 'lookup')}
            bind={bind.at('positionFrom')}
          />
        </Row>
      </Section>
    </Stack>
  );
}
