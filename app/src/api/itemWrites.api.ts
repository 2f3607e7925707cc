import {
  type DataItem,
  type FieldDef,
  type ItemDetails,
  Problem,
  type ValueChanges,
  changedValues,
  routes,
} from '@pindocket/contract';
import type { Draft } from '@/utils/drafts/draft';
import { entryOf } from '@/utils/drafts/entries';
import { request } from './client';

export type Written = ItemDetails | { item: DataItem };

export function writeDraft(draft: Draft): Promise<Written> {
  const { key: idempotencyKey, values } = draft;
  if (draft.kind === 'new') {
    const params = { id: draft.serviceId };
    return request(routes.createItem, { params, body: { values }, idempotencyKey });
  }
  const { id, version } = draft.base;
  if (draft.kind === 'edit') {
    return request(routes.saveItem, { params: { id }, body: { version, values }, idempotencyKey });
  }
  const params = { id, actionId: draft.action.id };
  return request(routes.runAction, { params, body: { version, inputs: values }, idempotencyKey });
}

/** The server's copy of the item, where the error is of this kind and carries one. */
export const itemIn = (error: unknown, code: 'version_conflict' | 'key_reused') =>
  error instanceof Problem && error.code === code ? error.item : undefined;

/**
 * An earlier try wrote `written`, its reply was lost, and the user went on typing. What is left to
 * send is an edit of that item. Its key follows from the first, so it is safe to repeat as well.
 */
export function restOf(draft: Draft, written: DataItem, editable: readonly FieldDef[]): Draft {
  const wanted: ValueChanges = {};
  // After an Overwrite, a field that differs from the base may be a colleague's edit.
  const isAllOwn = !draft.base || written.version <= draft.base.version + 1;
  for (const { key } of editable) {
    if (isAllOwn || key in draft.values) wanted[key] = entryOf(draft, key).value;
  }
  const values = changedValues(written.values, wanted);
  return {
    ...draft,
    kind: 'edit',
    key: `${draft.key}+`,
    base: written,
    values,
    titles: { ...draft.base?.lookupTitles, ...draft.titles },
    fields: editable.filter(({ key }) => key in values),
  };
}
