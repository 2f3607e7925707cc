import { useStore } from 'zustand';
import { useWorkspace } from '@/store/workspace.store';

/** From 0 to 1 while the upload is under way. */
export const useUploadProgress = (opId: string | undefined): number | undefined =>
  useStore(useWorkspace().runner.progress, (fractions) => fractions[opId ?? '']);
