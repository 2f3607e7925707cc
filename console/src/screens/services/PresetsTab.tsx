import { filterableFields } from '@pindocket/contract';
import { ConditionsEditor } from '@/components/form/ConditionsEditor';
import { ListEditor } from '@/components/form/ListEditor';
import { NameAndId } from '@/components/form/NameAndId';
import { Row } from '@/components/form/Row';
import { SelectField } from '@/components/form/SelectField';
import { Section } from '@/components/ui/Section';
import { describeConditions } from '@/utils/conditions';
import { wordedOptions } from '@/utils/options';
import type { TabProps } from './serviceForm';

const ON_HOME = wordedOptions({
  count: 'On the greeting card',
  warning: 'On the card, as a warning',
  tile: 'On the service’s tile',
});
const OFFLINE = wordedOptions({ items: 'The records', work: 'With checklists and media' });

export function PresetsTab({ bind }: TabProps) {
  const service = bind.value;
  const orders = filterableFields(service).flatMap(({ key, label }) => [
    { value: key, label: `${label}, ascending` },
    { value: `-${key}`, label: `${label}, descending` },
  ]);
  return (
    <Section
      title="Presets"
      description="The filter chips above a list, and what phones keep for work with no signal."
    >
      <ListEditor
        bind={bind.at('presetFilters')}
        noun="preset"
        blank={{ id: '', name: '', conditions: [] }}
        summary={({ name, conditions }) => [name, describeConditions(service, conditions)]}
      >
        {(preset) => (
          <>
            <Row>
              <NameAndId bind={preset} name="name" id="id" />
            </Row>
            <ConditionsEditor
              label="Shows items where"
              service={service}
              bind={preset.at('conditions')}
            />
            <Row>
              <SelectField
                label="Sort by"
                placeholder="Newest first"
                options={orders}
                bind={preset.at('sort')}
              />
              <SelectField
                label="Count on Home"
                placeholder="No"
                options={ON_HOME}
                bind={preset.at('home')}
              />
              <SelectField
                label="Keep on phones"
                placeholder="No"
                options={OFFLINE}
                bind={preset.at('offline')}
              />
            </Row>
          </>
        )}
      </ListEditor>
    </Section>
  );
}
