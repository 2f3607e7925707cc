import { noMatch } from '@/components/scanner/noMatch';
import type { CodeHandler } from '@/components/scanner/useCodeGate';
import { findScanTarget } from '@/offline/scans';
import { useAppNavigation } from './useAppNavigation';

/** Opens whatever a code leads to. Details confirms a scanned action, and checks status and rights. */
export function useGlobalScan(): CodeHandler {
  const navigation = useAppNavigation();
  return async (text, signal) => {
    const target = await findScanTarget(text);
    if (!target) return noMatch(text);
    if (signal.aborted) return;
    if (target.kind === 'openService') {
      navigation.push('ServiceList', { serviceId: target.serviceId, presetId: target.presetId });
    } else {
      const actionId = target.kind === 'runAction' ? target.actionId : undefined;
      navigation.push('Details', { itemId: target.item.id, actionId });
    }
  };
}
