import type { QrRoute } from '@pindocket/contract';
import { ConfigurationForm } from '@/components/configuration/ConfigurationForm';
import { ListEditor } from '@/components/form/ListEditor';
import { Row } from '@/components/form/Row';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { Page } from '@/components/ui/Page';
import { Section } from '@/components/ui/Section';
import { useConfiguration } from '@/hooks/useConfiguration';
import type { Binding } from '@/utils/binding';
import { sectionsPart } from '@/utils/configurationParts';
import { namedOptions, wordedOptions } from '@/utils/options';

const KINDS = {
  openItem: 'Opens an item',
  openService: 'Opens a list',
  runAction: 'Runs an action',
};

export function QrRoutesScreen() {
  const { services } = useConfiguration();

  function form(route: Binding<QrRoute>) {
    const {
      kind,
      params: { serviceId },
    } = route.value;
    const params = route.at('params');
    const service = services.find(({ id }) => id === serviceId);
    const actions = (service?.actions ?? []).map(({ id, label }) => ({ value: id, label }));
    return (
      <>
        <TextField
          label="Pattern"
          required
          description="The code’s text, with {id} or {tag} where it names the item: https://fm.example/a/{tag}"
          bind={route.at('pattern')}
        />
        <Row>
          <SelectField
            label="Scanning it"
            required
            options={wordedOptions(KINDS)}
            bind={route.at('kind')}
            onChange={(chosen) =>
              route.patch({ kind: chosen as QrRoute['kind'], params: { serviceId } })
            }
          />
          <SelectField
            label="Service"
            placeholder="Any"
            options={namedOptions(services)}
            bind={params.at('serviceId')}
            onChange={(id) => params.set({ serviceId: id ?? undefined })}
          />
          {kind === 'runAction' && (
            <SelectField label="Action" options={actions} bind={params.at('actionId')} />
          )}
          {kind === 'openService' && (
            <SelectField
              label="Preset"
              placeholder="None"
              options={namedOptions(service?.presetFilters ?? [])}
              bind={params.at('presetId')}
            />
          )}
        </Row>
      </>
    );
  }

  return (
    <Page narrow title="QR routes" description="What the app does with a scanned code.">
      <ConfigurationForm part={sectionsPart('qrRoutes')}>
        {(bind) => (
          <Section
            title="Routes"
            description="Tried from the top. Labels that hold just an item’s ID or tag work without one."
          >
            <ListEditor
              bind={bind.at('qrRoutes')}
              noun="route"
              blank={{ pattern: '', kind: 'openItem', params: {} }}
              summary={({ pattern, kind }) => [pattern, KINDS[kind]]}
            >
              {form}
            </ListEditor>
          </Section>
        )}
      </ConfigurationForm>
    </Page>
  );
}
