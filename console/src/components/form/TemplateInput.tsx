import { ActionIcon, Box, CloseButton, Group, Menu } from '@mantine/core';
import { IoFlashOutline } from 'react-icons/io5';
import type { Bound } from '@/utils/binding';
import { type PlaceholderScope, placeholdersFor } from '@/utils/placeholders';
import { FieldInput, type FieldInputProps } from './FieldInput';
import { TextField } from './TextField';

interface Props extends Omit<FieldInputProps, 'known'> {
  scope?: PlaceholderScope;
}

/** A field's input that also takes placeholders, such as `$me` and `$today+7`. */
export function TemplateInput({ field, bind, scope = {}, ...props }: Props) {
  const placeholders = placeholdersFor(field, scope);
  const text = String(bind.value ?? '');
  const isText = field.type === 'text';
  return (
    <Group gap={4} wrap="nowrap" align="flex-start">
      <Box flex={1} miw={0}>
        {!isText && text.startsWith('$') ? (
          <TextField
            {...props}
            bind={bind as Bound<string | undefined>}
            description={placeholders.find(({ value }) => value === text)?.label}
            rightSection={
              <CloseButton aria-label="Use a fixed value" onClick={() => bind.set(undefined)} />
            }
          />
        ) : (
          <FieldInput field={field} bind={bind} {...props} />
        )}
      </Box>
      {placeholders.length > 0 && (
        <Menu>
          <Menu.Target>
            <ActionIcon
              aria-label="Fill in automatically"
              title="Fill in automatically"
              mt={props.label ? 26 : 0}
            >
              <IoFlashOutline />
            </ActionIcon>
          </Menu.Target>
          <Menu.Dropdown mah={320} style={{ overflowY: 'auto' }}>
            {placeholders.map(({ value, label }) => (
              <Menu.Item
                key={value}
                onClick={() => bind.set(isText ? `${text} ${value}`.trim() : value)}
              >
                {label}
              </Menu.Item>
            ))}
          </Menu.Dropdown>
        </Menu>
      )}
    </Group>
  );
}
