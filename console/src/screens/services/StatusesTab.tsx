import { Group } from '@mantine/core';
import type { ServiceDef, StatusDef } from '@pindocket/contract';
import { CheckField } from '@/components/form/CheckField';
import { ListEditor } from '@/components/form/ListEditor';
import { Row } from '@/components/form/Row';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { Section } from '@/components/ui/Section';
import { StatusPill } from '@/components/ui/StatusPill';
import { wordedOptions } from '@/utils/options';
import type { TabProps } from './serviceForm';

const COLOURS = wordedOptions({
  neutral: 'Grey',
  info: 'Blue',
  warning: 'Amber',
  danger: 'Red',
  success: 'Green',
});

export function StatusesTab({ bind }: TabProps) {
  const statuses = bind
    .at('statuses')
    .seenAs<StatusDef[]>(bind.value.statuses, (list) => list as ServiceDef['statuses']);
  return (
    <Section
      title="Statuses"
      description="A new item takes the first. A final status blocks edits and checklist changes until an action reopens the item."
    >
      <ListEditor
        bind={statuses}
        noun="status"
        atLeast={1}
        blank={{ name: '', tone: 'neutral', final: false }}
      >
        {(status) => (
          <Row>
            <TextField aria-label="Name" required bind={status.at('name')} />
            <SelectField aria-label="Colour" required options={COLOURS} bind={status.at('tone')} />
            <Group h={36} wrap="nowrap" style={{ overflow: 'hidden' }} px={4}>
              <CheckField label="Final" bind={status.at('final')} />
              {status.value.name && (
                <StatusPill tone={status.value.tone}>{status.value.name}</StatusPill>
              )}
            </Group>
          </Row>
        )}
      </ListEditor>
    </Section>
  );
}
