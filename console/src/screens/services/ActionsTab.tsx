import { Group } from '@mantine/core';
import type { ActionDef } from '@pindocket/contract';
import { CheckField } from '@/components/form/CheckField';
import { Labelled } from '@/components/form/Labelled';
import { ListEditor } from '@/components/form/ListEditor';
import { NameAndId } from '@/components/form/NameAndId';
import { Row } from '@/components/form/Row';
import { SelectField, SelectManyField } from '@/components/form/SelectField';
import { ValuesEditor } from '@/components/form/ValuesEditor';
import { Section } from '@/components/ui/Section';
import { plainOptions } from '@/utils/options';
import { FieldListEditor } from './FieldListEditor';
import type { TabProps } from './serviceForm';

const BLANK: ActionDef = {
  id: '',
  label: '',
  allowedStatuses: [],
  inputs: [],
  confirm: false,
  sets: {},
  requiresChecklist: false,
  requiresSignature: false,
  scanNext: false,
};

const journeyOf = ({ allowedStatuses, toStatus }: ActionDef) =>
  allowedStatuses.length === 0
    ? ''
    : `From ${allowedStatuses.join(' or ')}${toStatus ? ` to ${toStatus}` : ''}`;

export function ActionsTab({ bind, services }: TabProps) {
  const service = bind.value;
  const statuses = plainOptions(service.statuses.map(({ name }) => name));
  return (
    <Section
      title="Actions"
      description="The steps that move an item on. Grant a new one under Roles, or nobody will see it."
    >
      <ListEditor
        bind={bind.at('actions')}
        noun="action"
        blank={BLANK}
        summary={(action) => [action.label, journeyOf(action)]}
      >
        {(action) => (
          <>
            <Row>
              <NameAndId bind={action} name="label" id="id" />
            </Row>
            <Row>
              <SelectManyField
                label="Offered while"
                required
                options={statuses}
                bind={action.at('allowedStatuses')}
              />
              <SelectField
                label="Leads to"
                placeholder="The same status"
                options={statuses}
                bind={action.at('toStatus')}
              />
            </Row>
            <Group gap="lg">
              <CheckField label="Asks first" bind={action.at('confirm')} />
              <CheckField
                label="Needs a finished checklist"
                bind={action.at('requiresChecklist')}
              />
              <CheckField label="Needs a signature" bind={action.at('requiresSignature')} />
              <CheckField label="Then offers “Scan next”" bind={action.at('scanNext')} />
            </Group>
            <Labelled
              label="Asks for"
              hint="An input with a field’s key writes that field. The others are kept in the history."
            >
              <FieldListEditor bind={action.at('inputs')} services={services} noun="input" />
            </Labelled>
            <Labelled label="Sets by itself">
              <ValuesEditor
                bind={action.at('sets')}
                fields={service.fields}
                scope={{ source: service }}
              />
            </Labelled>
          </>
        )}
      </ListEditor>
    </Section>
  );
}
