import { type Role, roleRightsSchema } from '@pindocket/contract';
import { EntryPage } from '@/components/configuration/EntryPage';
import { CheckField } from '@/components/form/CheckField';
import { NameAndId } from '@/components/form/NameAndId';
import { Row } from '@/components/form/Row';
import { Section } from '@/components/ui/Section';
import { useConfiguration } from '@/hooks/useConfiguration';
import { ServiceRights } from './ServiceRights';

const BLANK: Role = { id: '', name: '', dispatch: false, services: {} };
const NO_RIGHTS = roleRightsSchema.parse({});

export function RoleScreen() {
  const { services } = useConfiguration();
  return (
    <EntryPage section="roles" noun="role" blank={BLANK}>
      {(bind) => (
        <>
          <Section>
            <Row>
              <NameAndId bind={bind} name="name" id="id" isIdFinal />
            </Row>
            <CheckField
              label="Dispatch"
              description="Opens Records in this console, within the person’s own rights and without administration."
              bind={bind.at('dispatch')}
            />
          </Section>
          {services.map((service) => (
            <ServiceRights
              key={service.id}
              service={service}
              bind={bind.at('services').at(service.id).or(NO_RIGHTS)}
            />
          ))}
        </>
      )}
    </EntryPage>
  );
}
