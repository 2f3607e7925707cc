import { type ServiceConfig, initialValues } from '@pindocket/contract';
import { StackActions } from '@react-navigation/native';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { t } from '@/i18n';
import { navigationRef } from '@/navigation/navigationRef';
import type { MainRoutes } from '@/navigation/types';
import { useConfig, useRuleContext } from '@/store/config.store';
import { findDraft, keepDraft } from '@/store/drafts.store';
import { startNew } from '@/utils/drafts/draft';
import { ownTitles } from '@/utils/itemWords';
import { showToast } from '@/utils/toast';
import { useAppNavigation } from '../useAppNavigation';
import { useDraftPhotos } from '../useDraftPhotos';
import { useFormScreen } from './useFormScreen';

const openItem = (itemId: string) =>
  navigationRef.dispatch(StackActions.push('Details', { itemId }));

export function useNewItem(service: ServiceConfig, params: MainRoutes['NewItem']) {
  const navigation = useAppNavigation();
  const { user } = useConfig();
  const context = useRuleContext();
  // The server fills in the read-only fields.
  const fields = useMemo(() => service.fields.filter(({ editable }) => editable), [service.fields]);
  const [start] = useState(() => {
    const values = { ...initialValues(fields, context), ...params.values };
    const titles = { ...ownTitles(fields, values, user), ...params.titles };
    return findDraft(params.draftId ?? '') ?? startNew(service.id, fields, { values, titles });
  });
  const { form, save, isSaving, hold, settle, leave } = useFormScreen(start, fields);

  const hasPhotos = useDraftPhotos(start.id).length > 0;
  async function storeDraft() {
    if (!findDraft(start.id)) await hold(form.current());
  }
  const keepForPhotos = useEffectEvent(() => void storeDraft());
  useEffect(() => {
    if (hasPhotos) keepForPhotos();
  }, [hasPhotos]);

  const show = (itemId: string) => leave(() => navigation.replace('Details', { itemId }));
  const goBack = () => leave(() => navigation.goBack());

  function announce(itemId: string) {
    const open = { label: t('details.open'), onPress: () => openItem(itemId) };
    showToast(t('details.created', { id: itemId }), { action: params.isAside ? open : undefined });
    if (params.isAside) goBack();
    else show(itemId);
  }

  async function create() {
    const submission = await save();
    if (submission?.end === 'sent') announce(submission.item.id);
    else if (submission?.end === 'kept') goBack();
    else if (submission?.end === 'discarded') show(submission.item.id);
    else if (submission?.draft.base) {
      // An earlier try made the item, so what is left belongs on its own page.
      const { id } = submission.draft.base;
      await keepDraft(submission.draft);
      await settle();
      showToast(t('details.createdEarlier', { id }), { tone: 'info' });
      show(id);
    }
  }

  return { form, draftId: start.id, storeDraft, create, isSaving };
}
