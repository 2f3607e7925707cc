import { useStore } from 'zustand';
import { useWorkspace } from '@/store/workspace.store';

export const useUnsentWork = () => useStore(useWorkspace().queue.state);
