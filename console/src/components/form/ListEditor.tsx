import {
  ActionIcon,
  Box,
  Button,
  Group,
  Input,
  Paper,
  Stack,
  Text,
  UnstyledButton,
} from '@mantine/core';
import { type ReactNode, useState } from 'react';
import {
  IoAdd,
  IoArrowDown,
  IoArrowUp,
  IoChevronDown,
  IoChevronForward,
  IoTrashOutline,
} from 'react-icons/io5';
import type { Binding } from '@/utils/binding';

interface Props<Entry> {
  bind: Binding<Entry[]>;
  /** As in "Add field". */
  noun: string;
  blank: NoInfer<Entry>;
  /** With this, each entry folds up to a title and a line of detail. Without, it is one row. */
  summary?: (entry: Entry) => [title: string, detail: string];
  isOrdered?: boolean;
  atLeast?: number;
  children: (entry: Binding<Entry>) => ReactNode;
}

export function ListEditor<Entry>({
  bind,
  noun,
  blank,
  summary,
  isOrdered = true,
  atLeast = 0,
  children,
}: Props<Entry>) {
  const entries = bind.value;
  const [openIndex, setOpenIndex] = useState<number>();

  function rearrange(next: Entry[], open?: number) {
    bind.set(next);
    setOpenIndex(open);
  }

  function tools(entry: Entry, index: number, name: string) {
    const others = entries.toSpliced(index, 1);
    const moveTo = (place: number) => () => rearrange(others.toSpliced(place, 0, entry));
    return (
      <Group gap={0} wrap="nowrap">
        {isOrdered && (
          <>
            <ActionIcon
              aria-label={`Move ${name} up`}
              disabled={index === 0}
              onClick={moveTo(index - 1)}
            >
              <IoArrowUp />
            </ActionIcon>
            <ActionIcon
              aria-label={`Move ${name} down`}
              disabled={index === others.length}
              onClick={moveTo(index + 1)}
            >
              <IoArrowDown />
            </ActionIcon>
          </>
        )}
        <ActionIcon
          aria-label={`Remove ${name}`}
          disabled={others.length < atLeast}
          onClick={() => rearrange(others)}
        >
          <IoTrashOutline />
        </ActionIcon>
      </Group>
    );
  }

  const inputs = (entry: Binding<Entry>) => (
    <Box flex={1} miw={0}>
      <Stack>{children(entry)}</Stack>
      {entry.ownError && <Input.Error mt={6}>{entry.ownError}</Input.Error>}
    </Box>
  );

  function draw(entry: Entry, index: number) {
    const here = bind.at(index);
    const [title, detail] = summary?.(entry) ?? [];
    const name = `${noun} ${title || index + 1}`;
    if (!summary) {
      return (
        <Group key={index} role="group" aria-label={name} align="flex-start" gap="xs" wrap="nowrap">
          {inputs(here)}
          {tools(entry, index, name)}
        </Group>
      );
    }
    const isOpen = index === openIndex || !!here.error;
    return (
      <Paper key={index} role="group" aria-label={name} withBorder>
        <Group gap="xs" pr="xs" wrap="nowrap">
          <UnstyledButton
            flex={1}
            miw={0}
            p="sm"
            aria-expanded={isOpen}
            onClick={() => setOpenIndex(isOpen ? undefined : index)}
          >
            <Group component="span" gap="sm" wrap="nowrap">
              {isOpen ? <IoChevronDown aria-hidden /> : <IoChevronForward aria-hidden />}
              <Text span size="sm" fw={500} truncate>
                {title || `New ${noun}`}
              </Text>
              <Text span size="xs" c="dimmed" flex={1} truncate>
                {detail}
              </Text>
            </Group>
          </UnstyledButton>
          {tools(entry, index, name)}
        </Group>
        {/* Focus holds it open, or mending the fault that opened it would fold it up. */}
        {isOpen && (
          <Box p="md" pt={4} onFocus={() => setOpenIndex(index)}>
            {inputs(here)}
          </Box>
        )}
      </Paper>
    );
  }

  return (
    <Stack gap="xs">
      {entries.map(draw)}
      {bind.ownError && <Input.Error>{bind.ownError}</Input.Error>}
      <Button
        variant="light"
        size="xs"
        w="fit-content"
        leftSection={<IoAdd size={16} />}
        onClick={() => rearrange([...entries, blank], entries.length)}
      >
        Add {noun}
      </Button>
    </Stack>
  );
}
