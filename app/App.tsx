import { useState } from 'react';
import { InterfaceProviders } from '@/context/InterfaceProviders';
import { type Adapters, provideAdapters } from '@/device/adapters';
import { SessionSwitch } from '@/navigation/SessionSwitch';

interface Props {
  adapters: Adapters;
}

export function App({ adapters }: Props) {
  useState(() => provideAdapters(adapters));
  return (
    <InterfaceProviders>
      <SessionSwitch />
    </InterfaceProviders>
  );
}
