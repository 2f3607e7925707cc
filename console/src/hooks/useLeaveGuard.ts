import { useEffect, useId } from 'react';

/** Options for navigating on from a form that has just been saved. */
export const AFTER_SAVING = { replace: true, state: 'saved' };

// The router takes one blocker, while a page may hold several forms.
const editedForms = new Set<string>();

export const hasUnsavedEdits = (): boolean => editedForms.size > 0;

/** While there are edits, leaving the page takes a confirmation. */
export function useLeaveGuard(isEdited: boolean): void {
  const form = useId();
  useEffect(() => {
    if (isEdited) editedForms.add(form);
    return () => void editedForms.delete(form);
  }, [form, isEdited]);
}
