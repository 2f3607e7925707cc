import { Button, Stack, Text, TextInput } from '@mantine/core';
import { isNotEmpty, useField } from '@mantine/form';
import { CONSOLE_CODE_MINUTES, routes } from '@pindocket/contract';
import { useMutation } from '@tanstack/react-query';
import type { SyntheticEvent } from 'react';
import { request } from '@/api/client';

export function SignInForm() {
  const userId = useField({ initialValue: '', validate: isNotEmpty('Enter your user ID') });
  const code = useField({ initialValue: '', validate: isNotEmpty('Enter the code') });

  const asking = useMutation({
    mutationFn: () => request(routes.requestConsoleCode, { body: { userId: userId.getValue() } }),
    onError: ({ message }) => userId.setError(message),
    meta: { changesNothing: true },
  });
  const signingIn = useMutation({
    mutationFn: () =>
      request(routes.signInToConsole, {
        body: { userId: userId.getValue(), code: code.getValue() },
      }),
    onError: ({ message }) => code.setError(message),
  });

  async function submit(event: SyntheticEvent) {
    event.preventDefault();
    const [field, step] = asking.isSuccess ? [code, signingIn] : [userId, asking];
    if (!(await field.validate())) step.mutate();
  }

  function startAgain() {
    code.reset();
    asking.reset();
  }

  return (
    <form onSubmit={(event) => void submit(event)} noValidate>
      {asking.isSuccess ? (
        <Stack key="code">
          <Text c="dimmed" size="sm">
            If <b>{userId.getValue()}</b> may use this console, a code is on its way. It works once,
            within {CONSOLE_CODE_MINUTES} minutes.
          </Text>
          <TextInput
            label="Sign-in code"
            size="md"
            autoComplete="one-time-code"
            spellCheck={false}
            autoFocus
            {...code.getInputProps()}
          />
          <Button type="submit" size="md" loading={signingIn.isPending}>
            Sign in
          </Button>
          <Button variant="subtle" onClick={startAgain}>
            Ask for another code
          </Button>
        </Stack>
      ) : (
        <Stack key="user">
          <Text c="dimmed" size="sm">
            There is no password. You get a one-time code by e-mail or text.
          </Text>
          <TextInput
            label="User ID"
            size="md"
            autoComplete="username"
            autoCapitalize="none"
            spellCheck={false}
            autoFocus
            {...userId.getInputProps()}
          />
          <Button type="submit" size="md" loading={asking.isPending}>
            Send code
          </Button>
        </Stack>
      )}
    </form>
  );
}
