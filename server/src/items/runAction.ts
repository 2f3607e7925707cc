import {
  type ActionDef,
  type DataItem,
  type ItemDetails,
  Problem,
  actionOutcome,
  applyChanges,
  changedValues,
  checkValues,
  initialValues,
  isInScope,
  unmetRequirements,
} from '@pindocket/contract';
import { changesBetween } from '../history/changes';
import { noParts } from '../parts/parts.store';
import { openItem } from '../rights/access';
import type { Work } from '../rights/actor';
import { checkInput } from './checkInput';
import { detailsOfOne } from './details';
import { checkVersion } from './saveItem';
import { updateItem } from './updateItems';

async function checkRequirements({ stores }: Work, action: ActionDef, item: DataItem) {
  if (!action.requiresChecklist && !action.requiresSignature) return;
  const parts = (await stores.parts.ofItems([item.id])).get(item.id) ?? noParts();
  const { todos, signature } = unmetRequirements(action, { item, ...parts });
  if (todos.length > 0) {
    throw new Problem('checklist_unfinished', {
      message: `Finish the checklist first: ${todos.join('; ')}`,
    });
  }
  if (signature) throw new Problem('signature_missing');
}

export async function runAction(
  work: Work,
  { id, actionId }: { id: string; actionId: string },
  input: { version: number; inputs: Record<string, unknown> },
): Promise<ItemDetails> {
  const { actor } = work;
  const opened = await openItem(work, id, 'update');
  const { service, item } = opened;
  const scope = new Map(Object.entries(service.grants.actions)).get(actionId);
  if (!scope) throw new Problem('not_found', { message: `${service.name} has no such action` });
  const action = service.actions.find((candidate) => candidate.id === actionId);
  if (!action || !isInScope(service, item, scope, actor)) throw new Problem('not_allowed');
  await checkVersion(work, opened, input.version);
  if (!opened.rights.actions.includes(actionId)) throw new Problem('action_unavailable');

  const current = initialValues(action.inputs, actor);
  const inputs = applyChanges(
    current,
    await checkInput(work, action.inputs, input.inputs, { current, whole: true }),
  );
  const set = actionOutcome(service, action, item, inputs, actor);
  // An input may allow more than the field that it writes.
  const { faults } = checkValues(service.fields, changedValues(item.values, set.values), {
    whole: false,
  });
  if (Object.keys(faults).length > 0) throw Problem.inFields('invalid_values', faults);
  await checkRequirements(work, action, item);

  const notes = action.inputs.filter(
    ({ key }) => !service.fields.some((field) => field.key === key),
  );
  const edit = { item, set, alsoRecord: changesBetween(notes, {}, inputs) };
  const done = await updateItem(work, service, edit, { kind: 'action', label: action.label });
  return detailsOfOne(work, service, done);
}
