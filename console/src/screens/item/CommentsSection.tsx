import { Button, Textarea } from '@mantine/core';
import { type ItemDetails, LIMITS, routes } from '@pindocket/contract';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { request } from '@/api/client';
import { CommentThread } from '@/components/records/CommentThread';
import { Section } from '@/components/ui/Section';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { newClientId } from '@/hooks/useRepeatKey';

interface Props {
  details: ItemDetails;
}

// The same text keeps its ID, so posting again after a lost answer stores it once.
const commentOf = (text: string) => ({ id: newClientId(), text });

export function CommentsSection({ details: { item, rights, comments } }: Props) {
  const [comment, setComment] = useState(() => commentOf(''));
  useLeaveGuard(comment.text.trim() !== '');
  const posting = useMutation({
    mutationFn: () => request(routes.postComment, { params: { id: item.id }, body: comment }),
    onSuccess: () => setComment(commentOf('')),
  });
  return (
    <Section title="Comments" description={comments.length === 0 && 'None yet.'}>
      {comments.length > 0 && <CommentThread comments={comments} />}
      {rights.contribute && (
        <Textarea
          aria-label="Write a comment"
          placeholder="Write a comment"
          resize="vertical"
          maxLength={LIMITS.commentLength}
          value={comment.text}
          readOnly={posting.isPending}
          error={posting.error?.message}
          onChange={({ target }) => setComment(commentOf(target.value))}
        />
      )}
      {comment.text.trim() && (
        <Button ml="auto" loading={posting.isPending} onClick={() => posting.mutate()}>
          Post
        </Button>
      )}
    </Section>
  );
}
