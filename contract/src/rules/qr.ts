import type { QrRoute } from '../model/qrRoute';

/** The names of a pattern's `{name}` placeholders, in order. */
export const placeholderNames = (pattern: QrRoute['pattern']): string[] =>
  [...pattern.matchAll(/\{(\w+)\}/g)].flatMap((match) => match[1] ?? []);

/** Why a route can never lead anywhere, if so. */
export function qrRouteFault({ pattern, kind, params }: QrRoute): string | null {
  const known = new Set([...placeholderNames(pattern), ...Object.keys(params)]);
  if (pattern.includes('}{')) return 'Put some text between two placeholders';
  if (kind === 'openService') return known.has('serviceId') ? null : 'Name the service to open';
  if (!known.has('id') && !known.has('tag')) return 'The pattern needs {id} or {tag}';
  return kind === 'runAction' && !known.has('actionId') ? 'Name the action to run' : null;
}
