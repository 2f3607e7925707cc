import { create } from 'zustand';
import { getAdapters } from '@/device/adapters';
import { type Workspace, openWorkspace } from '@/offline/workspace';
import { useConnectionStore } from './connection.store';
import { onClearCache, onUnregister, useSessionStore } from './session.store';

interface WorkspaceState {
  /** The registered user's. It stays here, closed, while their screens unmount. */
  workspace?: Workspace;
}

export const useWorkspaceStore = create<WorkspaceState>(() => ({}));

export function currentWorkspace({ workspace } = useWorkspaceStore.getState()): Workspace {
  if (!workspace) throw new Error('No user is registered');
  return workspace;
}

export const useWorkspace = (): Workspace => useWorkspaceStore(currentWorkspace);

/** True from the 401 on, also while unsaved work still holds the workspace open. */
export const hasSessionEnded = ({ closed }: Workspace): boolean =>
  closed.aborted || useSessionStore.getState().ended !== undefined;

// In the same tick as the session, so that one user's work never leaves with another's token.
function followSession() {
  const { registration } = useSessionStore.getState();
  useWorkspaceStore.getState().workspace?.close();
  if (!registration) return;
  const workspace = openWorkspace({
    owner: registration,
    storage: getAdapters().storage,
    hasNetwork: () => useConnectionStore.getState().hasNetwork,
  });
  useWorkspaceStore.setState({ workspace });
}

followSession();
useSessionStore.subscribe((session, before) => {
  if (session.registration !== before.registration) followSession();
});

useConnectionStore.subscribe((connection, before) => {
  const runner = useWorkspaceStore.getState().workspace?.runner;
  if (connection.hasNetwork && !before.hasNetwork) runner?.onNetworkJoined();
  else if (connection.isReachable && !before.isReachable) runner?.onServerReached();
});

onUnregister(() => currentWorkspace().wipe());
onClearCache(() => currentWorkspace().clearCache());
