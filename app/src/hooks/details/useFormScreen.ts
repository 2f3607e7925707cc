import type { FieldDef } from '@pindocket/contract';
import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { discardDraft } from '@/offline/drafts/sendDraft';
import { createTypingBackup } from '@/offline/drafts/typingBackup';
import { findDraft } from '@/store/drafts.store';
import { useWorkspace } from '@/store/workspace.store';
import type { Draft } from '@/utils/drafts/draft';
import { showError } from '@/utils/toast';
import { useAppNavigation } from '../useAppNavigation';
import { askToLeave } from './askToLeave';
import { type Submission, submitDraft, useIsAsking } from './submitDraft';
import { useDraftForm } from './useDraftForm';

/** A screen's form with all that keeps its typing safe: the backup, the guard on leaving, and Save. */
export function useFormScreen(latest: Draft, fields: readonly FieldDef[]) {
  const navigation = useAppNavigation();
  const [backup] = useState(createTypingBackup);
  const [isSaving, setIsSaving] = useState(false);
  const isAsking = useIsAsking();
  const mayLeave = useRef(false);
  const isOpen = useRef(true);
  const { closed } = useWorkspace();
  const form = useDraftForm(latest, fields, (typed) => void backup.save(typed));
  const { isUnsaved } = form;

  useEffect(() => {
    if (!isUnsaved) void backup.drop();
  }, [isUnsaved, backup]);
  useEffect(() => {
    isOpen.current = true;
    return () => {
      isOpen.current = false;
      void backup.release();
    };
  }, [backup]);

  /** Stores the draft, key and all, so that a kill in the middle of sending doubles nothing. */
  async function hold(draft: Draft) {
    form.hold(draft);
    await backup.save(draft);
    // The form may have gone while it was saving, as when its item was deleted.
    if (!isOpen.current) await backup.release();
  }

  async function settle() {
    await backup.drop();
    form.settle();
  }

  /** Navigates past the guard, which would otherwise hold until the next render. */
  function leave(navigate: () => void) {
    mayLeave.current = true;
    navigate();
  }

  async function askThenLeave(navigate: () => void) {
    const typed = form.current();
    const choice = await askToLeave(typed);
    if (!choice) return;
    await backup.drop();
    // Discarding changes to a kept draft leaves that draft, and its photos, in place.
    if (choice === 'discard' && !findDraft(typed.id)) await discardDraft(typed.id);
    leave(navigate);
  }

  usePreventRemove(isUnsaved, ({ data }) => {
    const navigate = () => navigation.dispatch(data.action);
    if (mayLeave.current) navigate();
    else if (!isSaving) askThenLeave(navigate).catch(showError);
  });

  /** `undefined` where the form has faults and nothing was tried, or the session has ended. */
  async function save(): Promise<Submission | undefined> {
    const draft = await form.check();
    if (!draft) return undefined;
    Keyboard.dismiss();
    setIsSaving(true);
    try {
      await hold(draft);
      const submission = await submitDraft(draft);
      if (closed.aborted) return undefined;
      if (submission.end !== 'stopped') await settle();
      else {
        await hold(submission.draft);
        if (submission.error) form.showRefusal(submission.error);
      }
      return submission;
    } finally {
      setIsSaving(false);
    }
  }

  return { form, save, isSaving: isSaving && !isAsking, hold, settle, leave };
}
