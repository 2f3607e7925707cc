import { SimpleGrid } from '@mantine/core';
import {
  type Condition,
  type FieldValue,
  type ServiceShape,
  filterableField,
  filterableFields,
} from '@pindocket/contract';
import type { Binding } from '@/utils/binding';
import {
  blankCondition,
  comparisonOf,
  comparisonOptions,
  withComparison,
} from '@/utils/conditions';
import { fieldOptions } from '@/utils/options';
import type { PlaceholderScope } from '@/utils/placeholders';
import { Labelled } from './Labelled';
import { ListEditor } from './ListEditor';
import { SelectField } from './SelectField';
import { TemplateInput } from './TemplateInput';

interface Props {
  label: string;
  hint?: string;
  bind: Binding<Condition[]>;
  service: ServiceShape;
  scope?: PlaceholderScope;
}

export function ConditionsEditor({ label, hint, bind, service, scope }: Props) {
  function row(here: Binding<Condition>) {
    const condition = here.value;
    const field = filterableField(service, condition.field);
    const values = [condition.value ?? []].flat();
    const valueAt = (index: number) =>
      here
        .at('value')
        .seenAs(values[index], (next = '') =>
          values.length === 2 ? (values.with(index, next) as [FieldValue, FieldValue]) : next,
        );
    return (
      <SimpleGrid minColWidth={150} autoFlow="auto-fit" spacing="xs">
        <SelectField
          aria-label="Field"
          required
          options={fieldOptions(filterableFields(service))}
          bind={{ value: condition.field, set: (key) => here.set(blankCondition(service, key)) }}
        />
        {field && (
          <SelectField
            aria-label="Comparison"
            required
            options={comparisonOptions(field)}
            bind={{
              value: comparisonOf(condition),
              set: (chosen = 'eq') => here.set(withComparison(condition, chosen)),
            }}
          />
        )}
        {field &&
          values.map((_, index) => (
            <TemplateInput
              key={index}
              aria-label={index === 0 ? 'Value' : 'Second value'}
              field={{
                ...field,
                multiline: false,
                type: condition.op === 'contains' ? 'text' : field.type,
              }}
              scope={scope}
              bind={valueAt(index)}
            />
          ))}
      </SimpleGrid>
    );
  }

  return (
    <Labelled label={label} hint={hint}>
      <ListEditor bind={bind} noun="condition" blank={blankCondition(service)} isOrdered={false}>
        {row}
      </ListEditor>
    </Labelled>
  );
}
