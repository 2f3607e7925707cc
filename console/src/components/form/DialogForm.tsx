import { Button, Group, Modal, Stack } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useRepeatKey } from '@/hooks/useRepeatKey';
import { showDone } from '@/utils/feedback';
import { Refusal } from './Refusal';

interface Props {
  title: string;
  submitLabel: string;
  draft: { isEdited: boolean; showFaultsOf: (error: Error) => void };
  /** Does the write, and words its success. */
  submit: (idempotencyKey: string) => Promise<string>;
  onClose: () => void;
  size?: string;
  children: ReactNode;
}

export function DialogForm({ title, submitLabel, draft, submit, onClose, size, children }: Props) {
  const idempotencyKey = useRepeatKey();
  const sending = useMutation({
    mutationFn: () => submit(idempotencyKey),
    onError: (error) => draft.showFaultsOf(error),
    onSuccess: (message) => {
      showDone(message);
      onClose();
    },
  });
  return (
    <Modal
      opened
      title={title}
      size={size}
      onClose={onClose}
      closeOnClickOutside={!draft.isEdited}
      closeOnEscape={!draft.isEdited}
    >
      <form
        noValidate
        onSubmit={(event) => {
          event.preventDefault();
          if (!sending.isPending) sending.mutate();
        }}
      >
        <Stack>
          <Refusal error={sending.error} />
          {children}
          <Group justify="flex-end" gap="xs" mt="xs">
            <Button variant="default" onClick={onClose}>
              Cancel
            </Button>
            <Button type="submit" loading={sending.isPending}>
              {submitLabel}
            </Button>
          </Group>
        </Stack>
      </form>
    </Modal>
  );
}
