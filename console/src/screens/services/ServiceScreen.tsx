import { Tabs, VisuallyHidden } from '@mantine/core';
import type { ServiceDef } from '@pindocket/contract';
import type { ComponentType } from 'react';
import { IoAlertCircle } from 'react-icons/io5';
import { EntryPage } from '@/components/configuration/EntryPage';
import { useConfiguration } from '@/hooks/useConfiguration';
import type { Binding } from '@/utils/binding';
import { ActionsTab } from './ActionsTab';
import { BLANK_SERVICE, type TabProps } from './serviceForm';
import { ChecklistsTab } from './ChecklistsTab';
import { FieldsTab } from './FieldsTab';
import { GeneralTab } from './GeneralTab';
import { LinksTab } from './LinksTab';
import { NotificationsTab } from './NotificationsTab';
import { PresetsTab } from './PresetsTab';
import { StatusesTab } from './StatusesTab';

/** Each tab, with the parts of the service whose faults it shows. */
const TABS: [string, ComponentType<TabProps>, (keyof ServiceDef)[]][] = [
  [
    'General',
    GeneralTab,
    ['id', 'name', 'itemName', 'description', 'icon', 'order', 'kind', 'idPrefix'],
  ],
  ['Fields', FieldsTab, ['fields', 'titleField', 'tagField', 'listFields', 'positionFrom']],
  ['Statuses', StatusesTab, ['statuses']],
  ['Presets', PresetsTab, ['presetFilters']],
  ['Actions', ActionsTab, ['actions']],
  ['Page links', LinksTab, ['pageLinks']],
  ['Checklists', ChecklistsTab, ['checklists', 'remedial']],
  ['Notifications', NotificationsTab, ['notifications']],
];

const FAULT_MARK = (
  <>
    <IoAlertCircle color="var(--mantine-color-red-5)" size={16} aria-hidden />
    <VisuallyHidden>needs attention</VisuallyHidden>
  </>
);

export function ServiceScreen() {
  const saved = useConfiguration().services;

  function tabs(bind: Binding<ServiceDef>) {
    const services = [...saved.filter(({ id }) => id !== bind.value.id), bind.value];
    return (
      <Tabs defaultValue="0" variant="pills" radius="xl" keepMounted={false}>
        <Tabs.List mb="lg">
          {TABS.map(([name, , keys], index) => (
            <Tabs.Tab
              key={name}
              value={String(index)}
              fw={500}
              rightSection={keys.some((key) => bind.at(key).error) && FAULT_MARK}
            >
              {name}
            </Tabs.Tab>
          ))}
        </Tabs.List>
        {TABS.map(([name, Tab], index) => (
          <Tabs.Panel key={name} value={String(index)}>
            <Tab bind={bind} services={services} />
          </Tabs.Panel>
        ))}
      </Tabs>
    );
  }

  return (
    <EntryPage section="services" noun="service" blank={BLANK_SERVICE}>
      {tabs}
    </EntryPage>
  );
}
