import {
  LIMITS,
  Problem,
  type Route,
  type RouteAnswer,
  type RouteInput,
  pathOf,
  problemSchema,
} from '@pindocket/contract';
import axios from 'axios';
import { UnreachableError, reportReachability } from './reachability';

export { UnreachableError, onReachability } from './reachability';

export interface Connection {
  /** Such as `https://fm.example.com`. */
  origin: string;
  token?: string;
  onSessionEnded?: () => void;
}

interface RequestOptions {
  idempotencyKey?: string;
  signal?: AbortSignal;
  headers?: Record<string, string>;
  /** For a call outside the session, as in registering. */
  via?: Connection;
}

type AnyInput = RequestOptions & {
  params?: Record<string, string>;
  query?: object;
  body?: unknown;
};

declare module 'axios' {
  interface AxiosRequestConfig {
    connection?: Connection;
  }
}

let current: Connection | null = null;

export function connectClient(connection: Connection | null): void {
  current = connection;
}

export const absoluteUrl = (path: string): string => `${current?.origin ?? ''}${path}`;

export const authHeaders = (connection = current): Record<string, string> =>
  connection?.token ? { Authorization: `Bearer ${connection.token}` } : {};

export const http = axios.create({ timeout: LIMITS.requestTimeoutMs, validateStatus: null });

http.interceptors.request.use((config) => {
  config.headers.set(authHeaders(config.connection ?? null));
  return config;
});

/** How a call to an earlier installation fared says nothing about the present one. */
function noteReach(connection: Connection | null, isReachable: boolean): void {
  if (!current || connection?.origin === current.origin) reportReachability(isReachable);
}

function unreachable(connection: Connection | null): UnreachableError {
  noteReach(connection, false);
  return new UnreachableError();
}

/**
 * Turns a reply into the route's answer, or throws. Only the installation's own JSON counts: a
 * Wi-Fi sign-in page may come with any status, and must neither pass for data nor end the session.
 */
export function readAnswer<R extends Route>(
  route: R,
  { status, data }: { status: number; data: unknown },
  connection = current,
): RouteAnswer<R> {
  if (status < 300) {
    const answer = route.response?.safeParse(data);
    if (!answer?.success) throw unreachable(connection);
    noteReach(connection, true);
    return answer.data as RouteAnswer<R>;
  }
  const { data: problem } = problemSchema.safeParse(data);
  if (!problem) throw unreachable(connection);
  noteReach(connection, true);
  // A late refusal of an earlier session says nothing about the present one.
  if (status === 401 && connection === current) connection?.onSessionEnded?.();
  throw new Problem(problem.code, problem);
}

/** Calls a route. Throws a `Problem` when the server refuses, and otherwise `UnreachableError`. */
export async function request<R extends Route>(
  route: R,
  input: RouteInput<R> & RequestOptions,
): Promise<RouteAnswer<R>> {
  const { params, query, body, idempotencyKey, signal, headers, via } = input as AnyInput;
  const connection = via ?? current;
  if (!connection) throw new Problem('session_ended');
  const reply = await http
    .request<unknown>({
      connection,
      method: route.method,
      url: connection.origin + pathOf(route, params),
      params: query,
      data: body,
      signal,
      headers: { ...headers, ...(idempotencyKey && { 'Idempotency-Key': idempotencyKey }) },
    })
    .catch(() => {
      // Giving up on a request says nothing about the connection.
      throw signal?.aborted ? new UnreachableError() : unreachable(connection);
    });
  return readAnswer(route, reply, connection);
}
