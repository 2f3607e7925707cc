import type { ChecklistEntry, ItemDetails } from '@pindocket/contract';

export const progressOf = (checklist: readonly ChecklistEntry[]) => ({
  done: checklist.filter(({ done }) => done).length,
  failed: checklist.filter(({ result }) => result === 'fail').length,
  total: checklist.length,
});

/** Why the user cannot change the checklist, if they cannot. */
export function lockOf({ item, rights }: ItemDetails): 'closed' | 'readOnly' | undefined {
  if (!rights.contribute) return 'readOnly';
  return item.closedAt ? 'closed' : undefined;
}
