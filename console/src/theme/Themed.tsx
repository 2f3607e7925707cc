import { MantineProvider } from '@mantine/core';
import { Notifications } from '@mantine/notifications';
import type { ReactNode } from 'react';
import { useMatch } from 'react-router';
import { styleNonce } from '@/contentSecurity';
import { colourVariables, theme } from './theme';

interface Props {
  children: ReactNode;
}

export function Themed({ children }: Props) {
  const isOnPaper = useMatch('/print/*');
  return (
    <MantineProvider
      theme={theme}
      cssVariablesResolver={colourVariables}
      defaultColorScheme="auto"
      forceColorScheme={isOnPaper ? 'light' : undefined}
      getStyleNonce={() => styleNonce}
    >
      <Notifications position="top-center" />
      {children}
    </MantineProvider>
  );
}
