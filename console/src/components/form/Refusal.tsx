import { Alert } from '@mantine/core';
import { Problem } from '@pindocket/contract';
import { type ReactNode, useEffect, useRef } from 'react';
import { IoAlertCircleOutline } from 'react-icons/io5';

interface Props {
  error: Error | null;
  /** Says it better than the error's own message. */
  children?: ReactNode;
}

function messageOf(error: Error): string {
  const listsInputs =
    error instanceof Problem &&
    error.fields &&
    error.message === Problem.inFields(error.code, error.fields).message;
  return listsInputs ? [...new Set(Object.values(error.fields))].join('. ') : error.message;
}

/** Why a form was not accepted. It comes into view, since Save may be a long way below. */
export function Refusal({ error, children }: Props) {
  const alert = useRef<HTMLDivElement>(null);
  useEffect(() => {
    alert.current?.scrollIntoView({ block: 'center' });
  }, [error]);
  if (!error) return null;
  return (
    <Alert
      ref={alert}
      color="red"
      title="That did not go through"
      icon={<IoAlertCircleOutline size={20} />}
    >
      {children || messageOf(error)}
    </Alert>
  );
}
