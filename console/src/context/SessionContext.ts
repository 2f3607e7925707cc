import type { UserConfig } from '@pindocket/contract';
import { createContext } from 'react';

export const SessionContext = createContext<UserConfig | null>(null);
