import { SCHEDULE_UNITS, type Schedule } from '@pindocket/contract';
import { EntryPage } from '@/components/configuration/EntryPage';
import { CheckField } from '@/components/form/CheckField';
import { ConditionsEditor } from '@/components/form/ConditionsEditor';
import { DayField } from '@/components/form/DayField';
import { JobTemplateEditor } from '@/components/form/JobTemplateEditor';
import { NameAndId } from '@/components/form/NameAndId';
import { NumberField } from '@/components/form/NumberField';
import { Row } from '@/components/form/Row';
import { SelectField } from '@/components/form/SelectField';
import { Section } from '@/components/ui/Section';
import { useConfiguration } from '@/hooks/useConfiguration';
import { namedOptions, plainOptions } from '@/utils/options';
import { MatchCount } from './MatchCount';

const BLANK: Schedule = {
  id: '',
  name: '',
  enabled: true,
  sourceServiceId: '',
  conditions: [],
  job: { serviceId: '', values: {} },
  every: 1,
  unit: 'months',
  startsOn: '',
};

export function ScheduleScreen() {
  const { services, timeZone } = useConfiguration();
  return (
    <EntryPage section="schedules" noun="schedule" blank={BLANK}>
      {(bind) => {
        const source = services.find(({ id }) => id === bind.value.sourceServiceId);
        return (
          <>
            <Section
              title="When"
              description={`Days turn in ${timeZone}. If the first day is today or past, it runs as soon as it is saved.`}
            >
              <Row>
                <NameAndId bind={bind} name="name" id="id" isIdFinal />
              </Row>
              <Row>
                <NumberField label="Every" required bind={bind.at('every')} />
                <SelectField<string>
                  label="Unit"
                  required
                  options={plainOptions(SCHEDULE_UNITS)}
                  bind={bind.at('unit')}
                />
                <DayField label="First day" required bind={bind.at('startsOn')} />
              </Row>
              <CheckField
                label="Running"
                description="While this is off, it makes no jobs."
                bind={bind.at('enabled')}
              />
            </Section>
            <Section
              title="For each item"
              action={source && <MatchCount service={source} conditions={bind.value.conditions} />}
            >
              <SelectField
                label="In"
                required
                options={namedOptions(services)}
                bind={bind.at('sourceServiceId')}
                onChange={(id) => bind.patch({ sourceServiceId: id ?? '', conditions: [] })}
              />
              {source && (
                <ConditionsEditor
                  label="Where"
                  service={source}
                  scope={{ unattended: true }}
                  bind={bind.at('conditions')}
                />
              )}
            </Section>
            {source && (
              <Section title="Make this job">
                <JobTemplateEditor
                  bind={bind.at('job')}
                  services={services}
                  scope={{ source, unattended: true }}
                />
              </Section>
            )}
          </>
        );
      }}
    </EntryPage>
  );
}
