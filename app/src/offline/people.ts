import { PEOPLE, routes } from '@pindocket/contract';
import { request } from '@/api/client';

/** The whole directory is kept on the phone and searched there, so it works with no signal. */
export const peopleQuery = {
  key: [PEOPLE],
  schema: routes.listPeople.response,
  fetch: (signal: AbortSignal) => request(routes.listPeople, { query: {}, signal }),
};
