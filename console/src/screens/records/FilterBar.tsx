import { Button, Group, Text } from '@mantine/core';
import { useDebouncedCallback, useDisclosure } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { IoOptionsOutline, IoTrashOutline } from 'react-icons/io5';
import { ConditionsEditor } from '@/components/form/ConditionsEditor';
import { SearchBox } from '@/components/ui/SearchBox';
import { Section } from '@/components/ui/Section';
import { useDraft } from '@/hooks/useDraft';
import { useService } from '@/hooks/useService';
import { useSession } from '@/hooks/useSession';
import { useView } from '@/hooks/useView';
import { blankCondition, describeConditions } from '@/utils/conditions';
import { isSame } from '@/utils/isSame';

const chip = (label: string, isOn: boolean, onClick: () => void, icon?: ReactNode) => (
  <Button
    key={label}
    radius="xl"
    px="md"
    fw={500}
    variant={isOn ? 'filled' : 'default'}
    aria-pressed={isOn}
    leftSection={icon}
    onClick={onClick}
  >
    {label}
  </Button>
);

function CustomFilter({ onClose }: { onClose: () => void }) {
  const service = useService();
  const { view, change } = useView();
  const { bind, value } = useDraft(
    view.filter.length > 0 ? view.filter : [blankCondition(service)],
  );

  function apply() {
    change({ filter: value });
    onClose();
  }

  return (
    <Section>
      <ConditionsEditor label="Show items where" service={service} bind={bind} />
      <Group justify="flex-end" gap="xs">
        <Button variant="default" onClick={onClose}>
          Cancel
        </Button>
        <Button onClick={apply}>Apply</Button>
      </Group>
    </Section>
  );
}

export function FilterBar() {
  const service = useService();
  const { user } = useSession();
  const { view, change } = useView();
  const [isEditing, editor] = useDisclosure();
  const search = useDebouncedCallback((text: string) => change({ search: text }), 200);
  const presets = [{ name: 'All', conditions: [], sort: undefined }, ...service.presetFilters];
  const matching = presets.filter(({ conditions }) => isSame(conditions, view.filter));
  const active = matching.find(({ sort }) => sort === view.sort) ?? matching[0];

  return (
    <>
      <Group gap="xs">
        <SearchBox
          label={`Search ${service.name.toLowerCase()}`}
          initial={view.search}
          onChange={search}
        />
        {chip('Custom filter', !active, editor.toggle, <IoOptionsOutline size={16} />)}
        {user.admin &&
          chip(
            'Deleted',
            view.deleted,
            () => change({ deleted: !view.deleted }),
            <IoTrashOutline size={16} />,
          )}
      </Group>
      <Group gap="xs" mt={-8}>
        {presets.map((preset) =>
          chip(preset.name, preset === active, () =>
            change({ filter: preset.conditions, sort: preset.sort }),
          ),
        )}
        {!active && (
          <Text size="sm" c="dimmed" ml="xs">
            {describeConditions(service, view.filter)}
          </Text>
        )}
      </Group>
      {isEditing && <CustomFilter onClose={editor.close} />}
    </>
  );
}
