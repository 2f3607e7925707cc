import { Box, Group, Stack, Text } from '@mantine/core';
import type { ChecklistEntry } from '@pindocket/contract';
import { StatusPill } from '@/components/ui/StatusPill';
import { Stamp } from './Stamp';

interface Props {
  checklist: ChecklistEntry[];
}

const OUTCOMES = {
  pass: <StatusPill tone="success">Pass</StatusPill>,
  fail: <StatusPill tone="danger">Fail</StatusPill>,
  na: <StatusPill>N/A</StatusPill>,
  done: <StatusPill tone="success">Done</StatusPill>,
  open: <StatusPill>To do</StatusPill>,
};

export function progressOf(checklist: ChecklistEntry[]): string {
  const failed = checklist.filter(({ result }) => result === 'fail').length;
  const progress = `${checklist.filter(({ done }) => done).length} of ${checklist.length} done`;
  return failed > 0 ? `${progress}, ${failed} failed` : progress;
}

export function CheckList({ checklist }: Props) {
  return (
    <Stack role="list" gap="xs">
      {checklist.map(({ id, text, done, result, note, doneByName, doneAt, receivedAt, late }) => (
        <Group key={id} role="listitem" align="flex-start" wrap="nowrap" gap="xs">
          <Box w={76} flex="none">
            {OUTCOMES[result ?? (done ? 'done' : 'open')]}
          </Box>
          <div className="written">
            <Text size="sm" mt={2}>
              {text}
            </Text>
            {note && (
              <Text size="sm" fw={500}>
                {note}
              </Text>
            )}
            {receivedAt && (doneAt || late) && (
              <Stamp
                by={doneByName}
                capturedAt={doneAt ?? receivedAt}
                receivedAt={receivedAt}
                late={late}
              />
            )}
          </div>
        </Group>
      ))}
    </Stack>
  );
}
