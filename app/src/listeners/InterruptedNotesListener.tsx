import { useEffect } from 'react';
import { queueInterruptedNotes } from '@/offline/drafts/openNotes';
import { showError } from '@/utils/toast';

export function InterruptedNotesListener() {
  useEffect(() => void queueInterruptedNotes().catch(showError), []);
  return null;
}
