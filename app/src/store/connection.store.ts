import { create } from 'zustand';
import { onReachability } from '@/api/reachability';

interface ConnectionState {
  /** The phone is on some network, which may lead nowhere. */
  hasNetwork: boolean;
  /** The installation answered the last time that it was asked. */
  isReachable: boolean;
}

export const useConnectionStore = create<ConnectionState>(() => ({
  hasNetwork: true,
  isReachable: true,
}));

export const isOnline = ({ hasNetwork, isReachable } = useConnectionStore.getState()): boolean =>
  hasNetwork && isReachable;

onReachability((isReachable) => useConnectionStore.setState({ isReachable }));
