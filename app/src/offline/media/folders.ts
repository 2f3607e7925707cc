import { useSessionStore } from '@/store/session.store';

/** Any text as one file name that needs no escaping in an address. */
export const toFileName = (text: string): string =>
  text.replace(/[^A-Za-z0-9-]/g, (sign) =>
    sign === '/' ? '_' : `~${sign.charCodeAt(0).toString(16)}~`,
  );

/** Each user's files lie apart, so that nobody sees or sends another's. */
export function userFolder(): string {
  const { registration } = useSessionStore.getState();
  if (!registration) throw new Error('No user is registered');
  return `media/${toFileName(`${registration.domainId}/${registration.userId}`)}`;
}

/** What the server has not confirmed. Only a confirmation, a discard or Unregister deletes from it. */
export const unsentFolder = (): string => `${userFolder()}/unsent`;

export const unsentPath = (id: string, extension: string): string =>
  `${unsentFolder()}/${toFileName(id)}.${extension}`;
