import { Paper, Stack, Text } from '@mantine/core';
import type { Comment } from '@pindocket/contract';
import { Stamp } from './Stamp';

interface Props {
  comments: Comment[];
}

export function CommentThread({ comments }: Props) {
  return (
    <Stack role="list" gap="xs">
      {comments.map(({ id, text, authorName, capturedAt, createdAt, late }) => (
        <Paper key={id} role="listitem" py="xs" px="sm" bg="var(--page)" withBorder>
          <Text size="sm" className="written">
            {text}
          </Text>
          <Stamp by={authorName} capturedAt={capturedAt} receivedAt={createdAt} late={late} />
        </Paper>
      ))}
    </Stack>
  );
}
