import { dataItemSchema } from './model/item';
import * as z from './zod';

/** The one catalogue of errors: each code's HTTP status and its default message. */
export const PROBLEMS = {
  invalid_request: [400, 'The request is not valid'],
  invalid_values: [400, 'Some values are not valid'],
  invalid_filter: [400, 'The filter is not valid'],
  invalid_configuration: [400, 'The configuration is not valid'],
  invalid_file: [400, 'The file cannot be read'],
  code_not_recognised: [401, 'Code not recognised'],
  session_ended: [401, 'The session has ended'],
  not_allowed: [403, 'You do not have the right to do this'],
  installation_not_found: [404, 'Installation not found'],
  service_unavailable: [404, 'Service unavailable'],
  item_unavailable: [404, 'Item unavailable'],
  not_found: [404, 'Not found'],
  version_conflict: [409, 'This item changed while you edited'],
  key_reused: [409, 'This was already sent with other content'],
  item_closed: [422, 'This item is closed. Reopen it to change it'],
  action_unavailable: [422, 'This action is not available in the current status'],
  checklist_unfinished: [422, 'Finish the checklist first'],
  signature_missing: [422, 'A signature is needed first'],
  no_address: [422, 'This user cannot be reached by mail or SMS'],
  last_administrator: [422, 'The last administrator cannot be disabled or demoted'],
  too_large: [413, 'The request is too large'],
  unsupported_media: [415, 'This kind of file is not supported'],
  too_many_attempts: [429, 'Too many attempts. Try again in 15 minutes'],
  server_error: [500, 'The server could not finish this request'],
  delivery_failed: [502, 'The message could not be sent'],
  database_unavailable: [503, 'The server cannot reach its database. Try again shortly'],
  storage_full: [507, 'The server has no room for this file'],
} as const satisfies Record<string, readonly [number, string]>;

export type ProblemCode = keyof typeof PROBLEMS;

export const problemSchema = z.object({
  code: z.enum(Object.keys(PROBLEMS) as [ProblemCode, ...ProblemCode[]]),
  message: z.string(),
  /** What is wrong with each input, by field key or by path. */
  fields: z.record(z.string(), z.string()).optional(),
  /** The server's copy, with `version_conflict` and with `key_reused` on an item. */
  item: dataItemSchema.optional(),
});
export type ProblemBody = z.infer<typeof problemSchema>;

export class Problem extends Error {
  readonly code: ProblemCode;
  readonly status: number;
  readonly fields: ProblemBody['fields'];
  readonly item: ProblemBody['item'];

  constructor(code: ProblemCode, details: Partial<Omit<ProblemBody, 'code'>> = {}) {
    super(details.message ?? PROBLEMS[code][1]);
    this.code = code;
    this.status = PROBLEMS[code][0];
    this.fields = details.fields;
    this.item = details.item;
  }

  /** A problem whose message names each input at fault. */
  static inFields(code: ProblemCode, fields: Record<string, string>): Problem {
    const message = Object.entries(fields)
      .map(([name, reason]) => `${name}: ${reason}`)
      .join('; ');
    return new Problem(code, { message, fields });
  }

  toJSON(): ProblemBody {
    return { code: this.code, message: this.message, fields: this.fields, item: this.item };
  }
}
