import { Button, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { FootBar } from '@/components/ui/FootBar';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';

interface Props {
  isEdited: boolean;
  /** Nothing is stored yet, so Save is on offer from the start. */
  isNew?: boolean;
  isSaving: boolean;
  onSave: () => void;
  onDiscard: () => void;
  children: ReactNode;
}

/** A page's form. Save stays at the foot of the window while there is something to save. */
export function PageForm({ isEdited, isNew, isSaving, onSave, onDiscard, children }: Props) {
  useLeaveGuard(isEdited);
  const hasWork = isEdited || isNew;
  return (
    <form
      noValidate
      onSubmit={(event) => {
        event.preventDefault();
        if (hasWork && !isSaving) onSave();
      }}
    >
      <Stack gap="lg">
        {children}
        {hasWork && (
          <FootBar>
            <Text size="sm" c="dimmed" flex={1}>
              {isNew ? 'Not saved yet' : 'Unsaved changes'}
            </Text>
            {!isNew && (
              <Button variant="default" disabled={isSaving} onClick={onDiscard}>
                Discard
              </Button>
            )}
            <Button type="submit" loading={isSaving} miw={110}>
              Save
            </Button>
          </FootBar>
        )}
      </Stack>
    </form>
  );
}
