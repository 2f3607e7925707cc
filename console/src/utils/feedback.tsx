import { Text } from '@mantine/core';
import { modals } from '@mantine/modals';
import { notifications } from '@mantine/notifications';
import type { ReactNode } from 'react';

let lastDone = '';

/** Each takes the place of the one before, so that quick work does not bury the page's controls. */
export function showDone(message: string): void {
  notifications.hide(lastDone);
  lastDone = notifications.show({ message, color: 'green', role: 'status' });
}

export function showFailure({ message }: Error): void {
  notifications.show({ message, color: 'red', autoClose: false });
}

interface Question {
  title: string;
  message: ReactNode;
  confirm: string;
  cancel?: string;
}

/** Asks before something is lost or cut off. */
export const confirmLoss = ({ title, message, confirm, cancel = 'Cancel' }: Question) =>
  new Promise<boolean>((resolve) => {
    modals.openConfirmModal({
      title,
      children: (
        <Text component="div" size="sm">
          {message}
        </Text>
      ),
      labels: { confirm, cancel },
      confirmProps: { color: 'red' },
      zIndex: 250,
      onConfirm: () => resolve(true),
      onClose: () => resolve(false),
    });
  });
