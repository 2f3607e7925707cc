import type { PageLink } from '@pindocket/contract';
import { CheckField } from '@/components/form/CheckField';
import { ConditionsEditor } from '@/components/form/ConditionsEditor';
import { ListEditor } from '@/components/form/ListEditor';
import { Row } from '@/components/form/Row';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { Section } from '@/components/ui/Section';
import type { Binding } from '@/utils/binding';
import { factLine } from '@/utils/format';
import { namedOptions } from '@/utils/options';
import type { TabProps } from './serviceForm';

const BLANK: PageLink = { label: '', targetServiceId: '', filterTemplate: [], inline: false };

export function LinksTab({ bind, services }: TabProps) {
  const find = (serviceId: string) => services.find(({ id }) => id && id === serviceId);

  /** Most links lead to the items that point back at this one. */
  function aimAt(targetServiceId: string): Partial<PageLink> {
    const back = find(targetServiceId)?.fields.find(
      (field) => field.lookupServiceId === bind.value.id,
    );
    return {
      targetServiceId,
      filterTemplate: back ? [{ field: back.key, op: 'eq', value: '$item.id' }] : [],
    };
  }

  function form(link: Binding<PageLink>) {
    const target = find(link.value.targetServiceId);
    return (
      <>
        <Row>
          <TextField label="Label" required bind={link.at('label')} />
          <SelectField
            label="Opens"
            required
            options={namedOptions(services)}
            bind={link.at('targetServiceId')}
            onChange={(id) => link.patch(aimAt(id ?? ''))}
          />
        </Row>
        {target && (
          <ConditionsEditor
            label="Shows items where"
            service={target}
            scope={{ source: bind.value }}
            bind={link.at('filterTemplate')}
          />
        )}
        <CheckField
          label="List them on the item itself"
          description="A scanned label then shows its jobs at once, with a way to raise another."
          bind={link.at('inline')}
        />
      </>
    );
  }

  return (
    <Section title="Page links" description="Jumps from an item to the lists that concern it.">
      <ListEditor
        bind={bind.at('pageLinks')}
        noun="link"
        blank={BLANK}
        summary={({ label, targetServiceId, inline }) => [
          label,
          factLine(find(targetServiceId)?.name, inline && 'Listed on the item'),
        ]}
      >
        {form}
      </ListEditor>
    </Section>
  );
}
