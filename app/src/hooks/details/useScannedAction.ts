import type { DataItem, ServiceConfig } from '@pindocket/contract';
import { useEffect, useEffectEvent } from 'react';
import { t } from '@/i18n';
import { showError, showToast } from '@/utils/toast';
import { useAppNavigation } from '../useAppNavigation';
import type { ItemActions } from './useItemActions';

function whyNot(service: ServiceConfig, { id, status }: DataItem, actionId: string): string {
  const action = service.actions.find((candidate) => candidate.id === actionId);
  return action && !action.allowedStatuses.includes(status)
    ? t('details.actions.notNow', { action: action.label, id, status })
    : t('details.actions.notAllowed', { id });
}

/** Offers the action that a scanned code named, once. */
export function useScannedAction(
  actionId: string | undefined,
  { service, item, actions }: { service: ServiceConfig; item: DataItem; actions: ItemActions },
): void {
  const navigation = useAppNavigation();
  const offer = useEffectEvent((id: string) => {
    navigation.setParams({ actionId: undefined });
    const action = actions.available.find((candidate) => candidate.id === id);
    if (action) actions.run(action, { isScanned: true }).catch(showError);
    else showToast(whyNot(service, item, id), { tone: 'danger' });
  });
  useEffect(() => {
    if (actionId) offer(actionId);
  }, [actionId]);
}
