import { Group } from '@mantine/core';
import { CheckField } from '@/components/form/CheckField';
import { NameAndId } from '@/components/form/NameAndId';
import { NumberField } from '@/components/form/NumberField';
import { Row } from '@/components/form/Row';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { Section } from '@/components/ui/Section';
import { ICON_NAMES, ServiceIcon } from '@/components/ui/ServiceIcon';
import { plainOptions, wordedOptions } from '@/utils/options';
import type { TabProps } from './serviceForm';

const KINDS = wordedOptions({
  transaction: 'Transactions, such as jobs',
  master: 'Master records, such as assets',
});

export function GeneralTab({ bind }: TabProps) {
  return (
    <Section title="General">
      <Row>
        <NameAndId bind={bind} name="name" id="id" isIdFinal />
      </Row>
      <Row>
        <TextField
          label="One item is called"
          description="As in “New work order”."
          bind={bind.at('itemName')}
        />
        <TextField
          label="Description"
          description="Shown on its tile."
          bind={bind.at('description')}
        />
      </Row>
      <Row>
        <SelectField label="Holds" required options={KINDS} bind={bind.at('kind')} />
        <TextField
          label="ID prefix"
          required
          description="Capital letters: WO gives WO-1042."
          bind={bind.at('idPrefix').seenAs(bind.value.idPrefix, (text) => text.toUpperCase())}
        />
      </Row>
      <Row>
        <SelectField
          label="Icon"
          required
          options={plainOptions(ICON_NAMES)}
          leftSection={<ServiceIcon name={bind.value.icon} />}
          renderOption={({ option }) => (
            <Group gap="sm">
              <ServiceIcon name={option.value} />
              {option.label}
            </Group>
          )}
          bind={bind.at('icon')}
        />
        <NumberField
          label="Place on Home"
          description="Lower numbers come first."
          bind={bind.at('order')}
        />
      </Row>
      <CheckField
        label="Keep every item on phones"
        description="For lists that people look things up in with no signal. To keep only some, mark a preset."
        bind={bind.at('keepOffline')}
      />
      <CheckField
        label="Take photos with a new item"
        description="So that a fault is reported with its photo. Otherwise photos are added after saving."
        bind={bind.at('photosOnCreate')}
      />
    </Section>
  );
}
