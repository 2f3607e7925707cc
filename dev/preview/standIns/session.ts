import type { Secret, SessionAdapters } from '@/device/session.adapters';

const API_KEY = 'pindocket.api';

// One exported preview serves any server: `?api=` names it, and is remembered for reloads.
const named = new URLSearchParams(location.search).get('api');
if (named) localStorage.setItem(API_KEY, named);
const address =
  localStorage.getItem(API_KEY) ??
  (process.env.EXPO_PUBLIC_API_URL as string | undefined) ??
  'http://localhost:4000';

const inLocalStorage = (key: string): Secret => ({
  read: async () => localStorage.getItem(key),
  write: async (value) => localStorage.setItem(key, value),
  remove: async () => localStorage.removeItem(key),
});

export const sessionStandIns: SessionAdapters = {
  token: inLocalStorage('pindocket.token'),
  revocations: inLocalStorage('pindocket.revocations'),
  originOf: () => new URL(address).origin,
};
