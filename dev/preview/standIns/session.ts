import type { SessionAdapters } from '@/device/session.adapters';

const TOKEN_KEY = 'pindocket.token';
const API_KEY = 'pindocket.api';

// One exported preview serves any server: `?api=` names it, and is remembered for reloads.
const named = new URLSearchParams(location.search).get('api');
if (named) localStorage.setItem(API_KEY, named);
const address =
  localStorage.getItem(API_KEY) ??
  (process.env.EXPO_PUBLIC_API_URL as string | undefined) ??
  'http://localhost:4000';

export const sessionStandIns: SessionAdapters = {
  token: {
    read: async () => localStorage.getItem(TOKEN_KEY),
    write: async (token) => localStorage.setItem(TOKEN_KEY, token),
    remove: async () => localStorage.removeItem(TOKEN_KEY),
  },
  originOf: () => new URL(address).origin,
};
