import { useCallback } from 'react';
import { endSigning, useSigningStore } from '@/store/signing.store';
import { useAppNavigation } from './useAppNavigation';

/** Opens the Signature Pad, and resolves with whether a signature was queued. */
export function useSignatureCapture() {
  const navigation = useAppNavigation();
  return useCallback(
    (itemId: string, actionLabel?: string) =>
      new Promise<boolean>((onLeft) => {
        endSigning(false);
        useSigningStore.setState({ onLeft });
        navigation.navigate('Signature', { itemId, actionLabel });
      }),
    [navigation],
  );
}
