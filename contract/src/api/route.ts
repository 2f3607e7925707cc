import { referenceSchema } from '../model/primitives';
import * as z from '../zod';

export const API_PREFIX = '/api';

/**
 * Who may call a route at all. Rights on services and items are checked behind this.
 * - `phone`: a phone's bearer token.
 * - `member`: that, or the console's cookie.
 * - `dispatch`: the cookie alone, which administrators and dispatchers hold.
 * - `admin`: an administrator's cookie.
 */
export type Access = 'public' | 'phone' | 'member' | 'dispatch' | 'admin';

export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Under `/api`, with `:name` parameters. */
  path: string;
  summary: string;
  access: Access;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The text parts of a multipart body, which the handler reads from the stream itself. */
  multipart?: z.ZodType;
  /** Absent where the answer is a file. */
  response?: z.ZodType;
}

export const defineRoutes = <const Table extends Record<string, Route>>(table: Table): Table =>
  table;

type InputPart = 'params' | 'query' | 'body';

/** What a caller hands to a route: just the parts that it declares. */
export type RouteInput<R extends Route> = {
  [Part in InputPart & keyof R]: z.input<R[Part]>;
};

/** The same parts as a handler receives them, checked and with their defaults. */
export type ParsedInput<R extends Route> = {
  [Part in InputPart & keyof R]: z.output<R[Part]>;
};

export type RouteAnswer<R extends Route> = R extends { response: z.ZodType }
  ? z.output<R['response']>
  : unknown;

/** A route's path from the origin, with its parameters filled in. */
export const pathOf = (route: Pick<Route, 'path'>, params: Record<string, string> = {}): string =>
  API_PREFIX +
  route.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ''));

export const idParams = z.object({ id: referenceSchema });

/** A query parameter that carries JSON. */
export const jsonParam = <Schema extends z.ZodType>(schema: Schema) =>
  z
    .string()
    .transform((text, context): unknown => {
      try {
        return JSON.parse(text);
      } catch {
        context.addIssue('Must be JSON');
        return z.NEVER;
      }
    })
    .pipe(schema);
