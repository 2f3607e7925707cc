import { type User, normaliseSignInName } from '@pindocket/contract';
import { useNavigate, useParams } from 'react-router';
import { ConfigurationForm } from '@/components/configuration/ConfigurationForm';
import { CheckField } from '@/components/form/CheckField';
import { Row } from '@/components/form/Row';
import { SelectManyField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { Page } from '@/components/ui/Page';
import { Section } from '@/components/ui/Section';
import { useConfiguration } from '@/hooks/useConfiguration';
import { AFTER_SAVING } from '@/hooks/useLeaveGuard';
import { userPart } from '@/utils/configurationParts';
import { namedOptions } from '@/utils/options';
import { DeadEndScreen } from '../DeadEndScreen';
import { InviteButton } from './InviteButton';

const BLANK: User = { id: '', name: '', roles: [], admin: false, disabled: false };

export function PersonScreen() {
  const { id } = useParams();
  const navigate = useNavigate();
  const configuration = useConfiguration();
  const part = userPart(id);
  const user = part.read(configuration);
  const open = (saved: User) =>
    void navigate(`/people/${normaliseSignInName(saved.id)}/edit`, AFTER_SAVING);

  if (id && !user) return <DeadEndScreen />;
  return (
    <Page
      narrow
      title={user?.name ?? 'New person'}
      back={{ to: '/people', label: 'All people' }}
      actions={user && <InviteButton user={user} />}
    >
      <ConfigurationForm part={part} blank={BLANK} onSaved={id ? undefined : open}>
        {(bind) => (
          <>
            <Section
              title="Details"
              description="Codes go to the e-mail address or the mobile number, so give at least one."
            >
              <Row>
                <TextField label="Name" required autoFocus={!id} bind={bind.at('name')} />
                <TextField
                  label="User ID"
                  required
                  disabled={!!id}
                  description="What they type to sign in. It cannot change later."
                  bind={bind.at('id')}
                />
              </Row>
              <Row>
                <TextField label="E-mail" type="email" bind={bind.at('email')} />
                <TextField
                  label="Mobile number"
                  type="tel"
                  description="With its country code and no spaces."
                  bind={bind.at('phone')}
                />
              </Row>
            </Section>
            <Section title="Access">
              <SelectManyField
                label="Roles"
                description="Whatever any of them grants is granted."
                options={namedOptions(configuration.roles)}
                bind={bind.at('roles')}
              />
              <CheckField
                label="Administrator"
                description="Opens the whole console. It grants nothing on a phone."
                bind={bind.at('admin')}
              />
              {id && (
                <CheckField
                  label="Disabled"
                  description="Signs them out everywhere at once. Their name stays on their work."
                  bind={bind.at('disabled')}
                />
              )}
            </Section>
          </>
        )}
      </ConfigurationForm>
    </Page>
  );
}
