import {
  LIMITS,
  Problem,
  type Route,
  type RouteAnswer,
  type RouteInput,
  pathOf,
  problemSchema,
} from '@pindocket/contract';
import axios, { type AxiosRequestConfig, isAxiosError, isCancel } from 'axios';

interface Options extends Pick<
  AxiosRequestConfig,
  'signal' | 'timeout' | 'onUploadProgress' | 'onDownloadProgress'
> {
  /** A multipart body, whose parts go in this order. The server wants the file last. */
  parts?: Record<string, string | File | undefined>;
  idempotencyKey?: string;
}

function formDataOf(parts: NonNullable<Options['parts']>): FormData {
  const form = new FormData();
  for (const [name, part] of Object.entries(parts)) if (part !== undefined) form.append(name, part);
  return form;
}

/** Calls a route of the contract. It throws the server's `Problem`, or an error worded for the user. */
export async function request<R extends Route>(
  route: R,
  input: RouteInput<R> & Options,
): Promise<RouteAnswer<R>> {
  const { params, query, body, parts, idempotencyKey, ...options } = input as Options & {
    params?: Record<string, string>;
    query?: unknown;
    body?: unknown;
  };
  try {
    const { data } = await axios.request<RouteAnswer<R>>({
      method: route.method,
      url: pathOf(route, params),
      params: query,
      data: parts ? formDataOf(parts) : body,
      headers: { 'Idempotency-Key': idempotencyKey },
      // Giving up on a write would not stop it, so only reads time out.
      timeout: route.method === 'GET' ? LIMITS.requestTimeoutMs : 0,
      ...options,
    });
    return data;
  } catch (error) {
    if (!isAxiosError(error)) throw error;
    const { data: problem } = problemSchema.safeParse(error.response?.data);
    if (problem) throw new Problem(problem.code, problem);
    if (isCancel(error)) throw error;
    throw new Error('The server did not answer. Check the connection and try again', {
      cause: error,
    });
  }
}
