import {
  type ActionDef,
  type DataItem,
  type ItemDetails,
  type ServiceConfig,
  initialValues,
  unmetRequirements,
} from '@pindocket/contract';
import { useState } from 'react';

import { ActionsSheet, describeTodos } from '@/components/actions/ActionsSheet';
import { t } from '@/i18n';
import { whileBackedUp } from '@/offline/drafts/typingBackup';
import type { FlushProgress } from '@/offline/outbox/flush';
import { useConfig, useRuleContext } from '@/store/config.store';
import { type ActionDraft, startAction } from '@/utils/drafts/draft';
import { ownTitles, titlesFrom } from '@/utils/itemWords';
import { showError, showToast } from '@/utils/toast';
import { useAppNavigation } from '../useAppNavigation';
import { useConfirm } from '../useConfirm';
import { useIsOnline } from '../useIsOnline';
import { useSheet } from '../useSheet';
import { useSignatureCapture } from '../useSignatureCapture';
import { askForInputs } from './askForInputs';
import { submitDraft, useIsAsking } from './submitDraft';

export interface RunningAction {
  /** Of the ticks and uploads that must arrive first. */
  progress?: FlushProgress;
  cancel: () => void;
}

/** `details` carries the rights that the user has once the item's drafts are counted in. */
export function useItemActions(service: ServiceConfig, details: ItemDetails) {
  const { item, rights } = details;
  const navigation = useAppNavigation();
  const { user } = useConfig();
  const context = useRuleContext();
  const isOnline = useIsOnline();
  const sheet = useSheet();
  const confirm = useConfirm();
  const captureSignature = useSignatureCapture();
  const [running, setRunning] = useState<RunningAction>();
  const isAsking = useIsAsking();
  const [finished, setFinished] = useState<ActionDef>();
  const available = service.actions.filter(({ id }) => rights.actions.includes(id));
  const openChecklist = () => navigation.push('Checklist', { itemId: item.id });

  function begin(action: ActionDef): ActionDraft {
    const values = initialValues(action.inputs, context);
    const titles = { ...titlesFrom(item, values), ...ownTitles(action.inputs, values, user) };
    return startAction(item, action, { values, titles });
  }

  function announce(action: ActionDef, { id, status }: DataItem) {
    const words = { id, status, action: action.label };
    showToast(t(`details.actions.${action.toStatus ? 'done' : 'ran'}`, words));
  }

  async function submit(draft: ActionDraft) {
    const stop = new AbortController();
    const cancel = () => stop.abort();
    setRunning({ cancel });
    const onProgress = (progress: FlushProgress) => setRunning({ cancel, progress });
    return submitDraft(draft, { signal: stop.signal, onProgress }).finally(() =>
      setRunning(undefined),
    );
  }

  async function run(action: ActionDef, { isScanned = false } = {}) {
    const title = t('details.actions.confirm', { action: action.label, id: item.id });
    const missing = unmetRequirements(action, details);
    if (missing.todos.length > 0) {
      const confirmLabel = t('details.actions.openChecklist');
      const message = describeTodos(missing.todos);
      if (!isScanned || (await confirm({ title, message, confirmLabel }))) openChecklist();
      return;
    }

    // Filling in, signing, and choosing to keep a draft each confirm the action by themselves.
    const hasInputs = action.inputs.length > 0;
    const mustAsk = isScanned || (action.confirm && isOnline && !missing.signature);
    if (mustAsk && !hasInputs) {
      if (!(await confirm({ title, message: item.title, confirmLabel: action.label }))) return;
    }

    let isSigned = !missing.signature;
    async function signAndSubmit(draft: ActionDraft) {
      isSigned ||= await captureSignature(item.id, action.label);
      return isSigned ? submit(draft) : ({ end: 'stopped', draft } as const);
    }
    const ending = hasInputs
      ? await askForInputs(begin(action), signAndSubmit)
      : await whileBackedUp(begin(action), signAndSubmit);

    if (ending.end === 'sent') announce(action, ending.item);
    if (ending.end === 'sent' || ending.end === 'kept') setFinished(action);
    if ('error' in ending && ending.error) showError(ending.error);
  }

  async function choose() {
    const action = await sheet.open<ActionDef>((close) => (
      <ActionsSheet service={service} details={details} actions={available} onChoose={close} />
    ));
    if (action) await run(action);
  }

  return {
    available,
    choose,
    run,
    running: isAsking ? undefined : running,
    offersScanNext: finished?.scanNext === true,
  };
}

export type ItemActions = ReturnType<typeof useItemActions>;
