import { Autocomplete, Group, TagsInput } from '@mantine/core';
import { type FieldDef, type FieldType, PEOPLE, type ServiceDef } from '@pindocket/contract';
import { CheckField } from '@/components/form/CheckField';
import { ListEditor } from '@/components/form/ListEditor';
import { NameAndId } from '@/components/form/NameAndId';
import { NumberField } from '@/components/form/NumberField';
import { Row } from '@/components/form/Row';
import { SelectField } from '@/components/form/SelectField';
import { TemplateInput } from '@/components/form/TemplateInput';
import type { Binding } from '@/utils/binding';
import { factLine } from '@/utils/format';
import { namedOptions, wordedOptions } from '@/utils/options';
import { BLANK_FIELD } from './serviceForm';

interface Props {
  bind: Binding<FieldDef[]>;
  services: ServiceDef[];
  /** A service's field, or an action's input. */
  noun: 'field' | 'input';
}

const TYPES: Record<FieldType, string> = {
  text: 'Text',
  number: 'Number',
  date: 'Date',
  choice: 'Choice',
  lookup: 'Lookup',
  bool: 'Yes or no',
};

/** Drops whatever belonged to the old type. */
const withType = (
  { key, label, required, editable, group }: FieldDef,
  type: FieldType,
): FieldDef => ({ key, label, required, editable, group, type, scannable: false });

export function FieldListEditor({ bind, services, noun }: Props) {
  const groups = [...new Set(bind.value.flatMap(({ group }) => group ?? []))];
  const targets = namedOptions([{ id: PEOPLE, name: 'People' }, ...services]);

  function form(here: Binding<FieldDef>) {
    const field = here.value;
    const [group, options] = [here.at('group'), here.at('options')];
    const isText = field.type === 'text';
    const isLookup = field.type === 'lookup';
    return (
      <>
        <Row>
          <NameAndId bind={here} name="label" id="key" />
          <SelectField
            label="Type"
            required
            options={wordedOptions(TYPES)}
            bind={here.at('type')}
            onChange={(type) => here.set(withType(field, type as FieldType))}
          />
        </Row>
        {field.type === 'choice' && (
          <TagsInput
            label="Options"
            required
            description="Press Enter after each."
            splitChars={[]}
            value={options.value ?? []}
            error={options.error}
            onChange={(next) => options.set(next)}
          />
        )}
        <Row>
          {noun === 'field' && (
            <Autocomplete
              label="Group"
              data={groups}
              value={group.value ?? ''}
              error={group.error}
              onChange={(name) => group.set(name || undefined)}
            />
          )}
          {isText && <NumberField label="Most characters" bind={here.at('maxLength')} />}
          {isLookup && (
            <SelectField
              label="Looks up"
              required
              options={targets}
              bind={here.at('lookupServiceId')}
            />
          )}
          {(!isLookup || field.lookupServiceId) && (
            <TemplateInput
              label="Starts as"
              field={{ ...field, multiline: false }}
              bind={here.at('initial')}
            />
          )}
        </Row>
        <Group gap="xl">
          <CheckField label="Required" bind={here.at('required')} />
          <CheckField label="Editable" bind={here.at('editable')} />
          {(isText || isLookup) && (
            <CheckField label="Can be scanned" bind={here.at('scannable')} />
          )}
          {isText && <CheckField label="Several lines" bind={here.at('multiline')} />}
        </Group>
      </>
    );
  }

  return (
    <ListEditor
      bind={bind}
      noun={noun}
      blank={BLANK_FIELD}
      summary={({ label, type, group, required, editable }) => [
        label,
        factLine(TYPES[type], group, required && 'Required', !editable && 'Read-only'),
      ]}
    >
      {form}
    </ListEditor>
  );
}
