import { ActionIcon, Box, Button, Group, Input, Menu, Stack } from '@mantine/core';
import type { FieldDef, Values } from '@pindocket/contract';
import { IoAdd, IoTrashOutline } from 'react-icons/io5';
import type { Binding } from '@/utils/binding';
import type { PlaceholderScope } from '@/utils/placeholders';
import { TemplateInput } from './TemplateInput';

interface Props {
  bind: Binding<Values>;
  fields: readonly FieldDef[];
  scope: PlaceholderScope;
}

/** Values for some of a service's fields, as an action or a job's template writes them. */
export function ValuesEditor({ bind, fields, scope }: Props) {
  const isShown = ({ key }: FieldDef) => key in bind.value || !!bind.at(key).error;
  const keys = new Set([
    ...fields.filter(isShown).map(({ key }) => key),
    ...Object.keys(bind.value),
  ]);
  const unused = fields.filter(({ key }) => key && !keys.has(key));

  function row(key: string) {
    const field = fields.find((candidate) => candidate.key === key);
    const { [key]: value, ...others } = bind.value;
    return (
      <Group key={key} gap={0} align="flex-start" wrap="nowrap">
        <Box flex={1} miw={0}>
          {field ? (
            <TemplateInput
              label={field.label}
              field={field}
              scope={scope}
              bind={bind.at(key).seenAs(value, (next = '') => next)}
            />
          ) : (
            <Input.Error mt={36}>There is no field “{key}”</Input.Error>
          )}
        </Box>
        <ActionIcon
          aria-label={`Remove value ${field?.label ?? key}`}
          mt={26}
          onClick={() => bind.set(others)}
        >
          <IoTrashOutline />
        </ActionIcon>
      </Group>
    );
  }

  return (
    <Stack gap="xs">
      {[...keys].map(row)}
      <Menu position="bottom-start">
        <Menu.Target>
          <Button
            variant="light"
            size="xs"
            w="fit-content"
            leftSection={<IoAdd size={16} />}
            disabled={unused.length === 0}
          >
            Add value
          </Button>
        </Menu.Target>
        <Menu.Dropdown mah={320} style={{ overflowY: 'auto' }}>
          {unused.map(({ key, label }) => (
            <Menu.Item key={key} onClick={() => bind.at(key).set('')}>
              {label}
            </Menu.Item>
          ))}
        </Menu.Dropdown>
      </Menu>
    </Stack>
  );
}
