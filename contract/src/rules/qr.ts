import type { DataItem } from '../model/item';
import { isStorableText } from '../model/primitives';
import type { QrRoute, ScanTarget } from '../model/qrRoute';
import type { ServiceConfig } from '../model/service';
import { matchPattern, readPattern } from './qrPattern';
import { tagKey } from './tags';

/** Why a route can never lead anywhere, if so. */
export function qrRouteFault({ pattern, kind, params }: QrRoute): string | null {
  const known = new Set([...readPattern(pattern).names, ...Object.keys(params)]);
  if (pattern.includes('}{')) return 'Put some text between two placeholders';
  if (kind === 'openService') return known.has('serviceId') ? null : 'Name the service to open';
  if (!known.has('id') && !known.has('tag')) return 'The pattern needs {id} or {tag}';
  return kind === 'runAction' && !known.has('actionId') ? 'Name the action to run' : null;
}

/** Finds an item that the user may read, by its ID or by its tag as `tagKey` gives it. */
export type FindScanned = (
  service: ServiceConfig,
  by: 'id' | 'tag',
  key: string,
) => Promise<DataItem | undefined>;

export interface ScanScope {
  services: readonly ServiceConfig[];
  qrRoutes: readonly QrRoute[];
  /** For a scan into a lookup: only an item of this service will do, and no action runs. */
  lookupServiceId?: string;
}

const PLAIN_ID_THEN_TAG: QrRoute[] = [
  { pattern: '{id}', kind: 'openItem', params: {} },
  { pattern: '{tag}', kind: 'openItem', params: {} },
];

/** The entry that a label names, in whatever case it was printed. */
const named = <Entry extends { id: string }>(entries: readonly Entry[], name = '') =>
  entries.find(({ id }) => id === name) ?? entries.find(({ id }) => tagKey(id) === tagKey(name));

async function findItem(service: ServiceConfig, parts: Map<string, string>, find: FindScanned) {
  const id = tagKey(parts.get('id') ?? '');
  if (id.startsWith(`${service.idPrefix}-`)) return find(service, 'id', id);
  const tag = tagKey(parts.get('tag') ?? '');
  return tag && service.tagField ? find(service, 'tag', tag) : undefined;
}

async function follow(
  { kind, params }: QrRoute,
  parts: Map<string, string>,
  { services, lookupServiceId }: ScanScope,
  find: FindScanned,
): Promise<ScanTarget | null> {
  const param = (name: keyof QrRoute['params']) => params[name] ?? parts.get(name);
  const routed = named(services, param('serviceId'));
  if (param('serviceId') !== undefined && !routed) return null;

  if (kind === 'openService') {
    if (!routed || lookupServiceId) return null;
    const presetId = named(routed.presetFilters, param('presetId'))?.id;
    return { kind, serviceId: routed.id, presetId };
  }
  for (const service of routed ? [routed] : services) {
    if (lookupServiceId && service.id !== lookupServiceId) continue;
    const item = await findItem(service, parts, find);
    if (!item) continue;
    const actionId = kind === 'runAction' && !lookupServiceId && param('actionId');
    if (!actionId) return { kind: 'openItem', item };
    return { kind: 'runAction', item, actionId: named(service.actions, actionId)?.id ?? actionId };
  }
  return null;
}

/**
 * Where scanned text leads: by the first QR route that finds something, else as an item's ID, else
 * as a tag. The server looks in its database, and the phone among the items that it holds.
 */
export async function resolveScan(
  scanned: string,
  scope: ScanScope,
  find: FindScanned,
): Promise<ScanTarget | null> {
  if (!isStorableText(scanned)) return null;
  const text = scanned.trim();
  for (const route of [...scope.qrRoutes, ...PLAIN_ID_THEN_TAG]) {
    const parts = matchPattern(route.pattern, text);
    const target = parts && (await follow(route, parts, scope, find));
    if (target) return target;
  }
  return null;
}
