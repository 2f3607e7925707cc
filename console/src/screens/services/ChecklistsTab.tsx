import { Group, Stack, Switch } from '@mantine/core';
import { ConditionsEditor } from '@/components/form/ConditionsEditor';
import { JobTemplateEditor } from '@/components/form/JobTemplateEditor';
import { Labelled } from '@/components/form/Labelled';
import { ListEditor } from '@/components/form/ListEditor';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { Section } from '@/components/ui/Section';
import { describeConditions } from '@/utils/conditions';
import { counted } from '@/utils/format';
import { wordedOptions } from '@/utils/options';
import type { TabProps } from './serviceForm';

const ANSWERS = wordedOptions({ tick: 'A tick', result: 'Pass, Fail or N/A' });

export function ChecklistsTab({ bind, services }: TabProps) {
  const service = bind.value;
  const remedial = bind.at('remedial');
  return (
    <Stack gap="lg">
      <Section
        title="Checklists"
        description="A new item takes the first whose conditions it meets. Items that exist keep theirs."
      >
        <ListEditor
          bind={bind.at('checklists')}
          noun="checklist"
          blank={{ when: [], entries: [{ text: '', kind: 'tick' }] }}
          summary={({ when, entries }) => [
            describeConditions(service, when) || 'Any item',
            counted(entries.length, 'check'),
          ]}
        >
          {(checklist) => (
            <>
              <ConditionsEditor
                label="For items where"
                service={service}
                bind={checklist.at('when')}
              />
              <Labelled label="Checks">
                <ListEditor
                  bind={checklist.at('entries')}
                  noun="check"
                  blank={{ text: '', kind: checklist.value.entries.at(-1)?.kind ?? 'tick' }}
                >
                  {(check) => (
                    <Group gap="xs" align="flex-start">
                      <TextField
                        aria-label="What to check"
                        required
                        flex="1 1 14rem"
                        bind={check.at('text')}
                      />
                      <SelectField
                        aria-label="Answered with"
                        required
                        w={180}
                        options={ANSWERS}
                        bind={check.at('kind')}
                      />
                    </Group>
                  )}
                </ListEditor>
              </Labelled>
            </>
          )}
        </ListEditor>
      </Section>
      <Section
        title="Remedial job"
        description="What a failed check offers to raise, filled in from the item."
        action={
          <Switch
            label="Offer one"
            labelPosition="left"
            checked={!!remedial.value}
            onChange={({ target }) =>
              remedial.set(target.checked ? { serviceId: '', values: {} } : undefined)
            }
          />
        }
      >
        {remedial.value && (
          <JobTemplateEditor
            bind={remedial.or(remedial.value)}
            services={services}
            scope={{ source: service, failedCheck: true }}
          />
        )}
      </Section>
    </Stack>
  );
}
