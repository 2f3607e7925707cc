import { create } from 'zustand';

interface SigningState {
  /** Tells whoever opened the Signature Pad how it was left. A route's parameters cannot hold this. */
  onLeft?: (isSigned: boolean) => void;
}

export const useSigningStore = create<SigningState>(() => ({}));

export function endSigning(isSigned: boolean): void {
  useSigningStore.getState().onLeft?.(isSigned);
  useSigningStore.setState({ onLeft: undefined });
}
