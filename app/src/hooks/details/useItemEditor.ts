import { type ItemDetails, type ServiceConfig, rightsOn } from '@pindocket/contract';
import { useMemo } from 'react';
import { t } from '@/i18n';
import { useRuleContext } from '@/store/config.store';
import { useItemDrafts } from '@/store/drafts.store';
import { asDrafted } from '@/utils/drafts/asDrafted';
import { startEdit } from '@/utils/drafts/draft';
import { useConfirm } from '../useConfirm';
import { useFormScreen } from './useFormScreen';

/** An item's form, which takes up its edit draft if it has one, and what its drafts leave the user free to do. */
export function useItemEditor(service: ServiceConfig, { item, rights }: ItemDetails) {
  const context = useRuleContext();
  const confirm = useConfirm();
  const drafts = useItemDrafts(item.id);
  const untouched = useMemo(() => startEdit(item, service.fields), [item, service.fields]);
  const edit = drafts.find(({ kind }) => kind === 'edit');
  const { form, save, isSaving, settle } = useFormScreen(edit ?? untouched, service.fields);
  const drafted = asDrafted(service, item, drafts, context);

  async function undo() {
    const question = { title: t('details.leave.undoTitle'), confirmLabel: t('common.discard') };
    const cancelLabel = t('details.leave.keepEditing');
    if (await confirm({ ...question, cancelLabel, destructive: true })) await settle();
  }

  return {
    form,
    save,
    isSaving,
    undo,
    drafts,
    rights: drafts.length > 0 ? rightsOn(service, drafted, context) : rights,
  };
}

export type ItemEditor = ReturnType<typeof useItemEditor>;
