import { Problem } from '@pindocket/contract';
import { UnreachableError } from '@/api/reachability';
import { t } from '@/i18n';

/** An error whose message is already worded for the user. */
export class ExplainedError extends Error {}

export const isUnreachable = (error: unknown): boolean => error instanceof UnreachableError;

export function describeError(error: unknown): string {
  if (error instanceof Problem || error instanceof ExplainedError) return error.message;
  return t(isUnreachable(error) ? 'common.unreachable' : 'common.unexpected');
}
