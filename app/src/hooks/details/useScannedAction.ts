import type { DataItem, ServiceConfig } from '@pindocket/contract';
import { useEffect, useEffectEvent, useState } from 'react';
import { t } from '@/i18n';
import { isOnline } from '@/store/connection.store';
import type { Draft } from '@/utils/drafts/draft';
import { showError, showToast } from '@/utils/toast';
import { useAppNavigation } from '../useAppNavigation';
import type { ItemActions } from './useItemActions';

const refuse = (reason: string) => showToast(reason, { tone: 'danger' });

function whyNot(service: ServiceConfig, { id, status }: DataItem, actionId: string): string {
  const action = service.actions.find((candidate) => candidate.id === actionId);
  return action && !action.allowedStatuses.includes(status)
    ? t('details.actions.notNow', { action: action.label, id, status })
    : t('details.actions.notAllowed', { id });
}

interface Page {
  service: ServiceConfig;
  item: DataItem;
  actions: ItemActions;
  drafts: readonly Draft[];
  refresh: () => Promise<void>;
}

/** Offers the action that a scanned code named, once, and judged on the item as it is now. */
export function useScannedAction(actionId: string | undefined, page: Page): void {
  const navigation = useAppNavigation();
  const [refreshedFor, setRefreshedFor] = useState<{ actionId: string }>();

  const take = useEffectEvent(async (id: string) => {
    navigation.setParams({ actionId: undefined });
    if (isOnline()) await page.refresh();
    return { actionId: id };
  });
  useEffect(() => {
    if (actionId) void take(actionId).then(setRefreshedFor);
  }, [actionId]);

  const offer = useEffectEvent((id: string) => {
    const { service, item, actions, drafts } = page;
    const action = actions.available.find((candidate) => candidate.id === id);
    if (isOnline() && drafts.length > 0) refuse(t('details.actions.draftsFirst', { id: item.id }));
    else if (action) actions.run(action, { isScanned: true }).catch(showError);
    else refuse(whyNot(service, item, id));
  });
  useEffect(() => {
    if (refreshedFor) offer(refreshedFor.actionId);
  }, [refreshedFor]);
}
