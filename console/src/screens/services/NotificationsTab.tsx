import type { NotificationRule } from '@pindocket/contract';
import { ConditionsEditor } from '@/components/form/ConditionsEditor';
import { ListEditor } from '@/components/form/ListEditor';
import { Row } from '@/components/form/Row';
import { SelectField } from '@/components/form/SelectField';
import { Section } from '@/components/ui/Section';
import { useConfiguration } from '@/hooks/useConfiguration';
import { describeConditions } from '@/utils/conditions';
import { factLine } from '@/utils/format';
import { namedOptions, wordedOptions } from '@/utils/options';
import type { TabProps } from './serviceForm';

const EVENTS = { created: 'An item is created', assigned: 'An item is assigned' };
const CHANNELS = { mail: 'Also by e-mail', sms: 'Also by text' };

export function NotificationsTab({ bind }: TabProps) {
  const { roles } = useConfiguration();
  const summary = ({ on, when, roleId, urgent }: NotificationRule): [string, string] => [
    EVENTS[on],
    factLine(
      describeConditions(bind.value, when),
      roles.find(({ id }) => id === roleId)?.name,
      urgent && CHANNELS[urgent],
    ),
  ];
  return (
    <Section
      title="Notifications"
      description="Who hears in their inbox. An urgent rule also goes by e-mail or text, which reaches a closed app."
    >
      <ListEditor
        bind={bind.at('notifications')}
        noun="rule"
        isOrdered={false}
        blank={{ on: 'created', when: [] }}
        summary={summary}
      >
        {(rule) => (
          <>
            <Row>
              <SelectField
                label="When"
                required
                options={wordedOptions(EVENTS)}
                bind={rule.at('on')}
              />
              <SelectField
                label="Tell"
                required={rule.value.on === 'created'}
                placeholder={rule.value.on === 'created' ? 'Choose a role' : 'The person assigned'}
                options={namedOptions(roles)}
                bind={rule.at('roleId')}
              />
              <SelectField
                label="Urgent"
                placeholder="No, inbox only"
                options={wordedOptions(CHANNELS)}
                bind={rule.at('urgent')}
              />
            </Row>
            <ConditionsEditor label="Only where" service={bind.value} bind={rule.at('when')} />
          </>
        )}
      </ListEditor>
    </Section>
  );
}
