import type { Attachment } from '../model/attachment';
import type { ChecklistEntry } from '../model/checklist';
import type { ValueChanges } from '../model/field';
import type { DataItem } from '../model/item';
import type { ActionDef } from '../model/service';
import type { Matchable, ServiceShape } from './builtInFields';
import { type RuleContext, fillValues } from './placeholders';
import { applyChanges } from './validation';

interface Evidence {
  item: Pick<DataItem, 'reopenedAt'>;
  checklist: readonly Pick<ChecklistEntry, 'text' | 'done'>[];
  attachments: readonly (Pick<Attachment, 'type' | 'capturedAt'> &
    Partial<Pick<Attachment, 'uploadState'>>)[];
}

/** What an action still waits for: the texts of the open to-dos, and whether it needs a signature. */
export function unmetRequirements(
  action: ActionDef,
  { item, checklist, attachments }: Evidence,
): { todos: string[]; signature: boolean } {
  // A queued signature bears the phone's time, which cannot be held against the server's.
  const signed = attachments.some(
    ({ type, capturedAt, uploadState = 'done' }) =>
      type === 'signature' && (uploadState !== 'done' || capturedAt >= (item.reopenedAt ?? '')),
  );
  const open = action.requiresChecklist ? checklist.filter(({ done }) => !done) : [];
  return { todos: open.map(({ text }) => text), signature: action.requiresSignature && !signed };
}

/** The status and values that an item has after an action. A blank input leaves its field alone. */
export function actionOutcome(
  service: ServiceShape,
  action: ActionDef,
  item: Matchable,
  inputs: ValueChanges,
  context: RuleContext,
): Pick<DataItem, 'status' | 'values'> {
  const written = Object.entries(inputs).filter(
    ([key, value]) => value !== null && service.fields.some((field) => field.key === key),
  );
  return {
    status: action.toStatus ?? item.status,
    values: applyChanges(item.values, {
      ...Object.fromEntries(written),
      ...fillValues(service.fields, action.sets, { ...context, item }),
    }),
  };
}
