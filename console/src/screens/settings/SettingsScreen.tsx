import { ConfigurationForm } from '@/components/configuration/ConfigurationForm';
import { Row } from '@/components/form/Row';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { Page } from '@/components/ui/Page';
import { Section } from '@/components/ui/Section';
import { useSession } from '@/hooks/useSession';
import { sectionsPart } from '@/utils/configurationParts';
import { plainOptions } from '@/utils/options';
import { ConfigurationFile } from './ConfigurationFile';

const TIME_ZONES = plainOptions(['UTC', ...Intl.supportedValuesOf('timeZone')]);
const NO_BASEMAP = { tileUrl: '', attribution: '' };

export function SettingsScreen() {
  const { domainId } = useSession().installation;
  return (
    <Page narrow title="Settings">
      <ConfigurationForm part={sectionsPart('name', 'timeZone', 'basemap')}>
        {(bind) => {
          const basemap = bind
            .at('basemap')
            .seenAs(bind.value.basemap ?? NO_BASEMAP, (typed) =>
              typed.tileUrl || typed.attribution ? { ...NO_BASEMAP, ...typed } : null,
            );
          return (
            <>
              <Section
                title="Installation"
                description={`Phones register with the domain ID ${domainId}.`}
              >
                <Row>
                  <TextField
                    label="Name"
                    required
                    description="Shown on Home, in invitations and on job sheets."
                    bind={bind.at('name')}
                  />
                  <SelectField
                    label="Time zone"
                    required
                    description="Decides what “today” is, and when schedules run."
                    options={TIME_ZONES}
                    bind={bind.at('timeZone')}
                  />
                </Row>
              </Section>
              <Section
                title="Map"
                description="With no tile address, the app shows positions to scale on a plain ground."
              >
                <Row>
                  <TextField
                    label="Tile address"
                    description="Such as https://tiles.example.com/{z}/{x}/{y}.png"
                    bind={basemap.at('tileUrl')}
                  />
                  <TextField
                    label="Attribution"
                    description="The credit that the tiles’ provider asks for."
                    bind={basemap.at('attribution')}
                  />
                </Row>
              </Section>
            </>
          );
        }}
      </ConfigurationForm>
      <ConfigurationFile />
    </Page>
  );
}
