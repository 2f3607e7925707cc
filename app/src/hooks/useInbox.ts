import { DEFAULT_PAGE_SIZE } from '@pindocket/contract';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useInboxStore, useIsInboxKnown } from '@/store/inbox.store';
import { checkInbox } from '@/store/inboxNews';
import { messagesOf } from '@/utils/inboxState';
import { showError } from '@/utils/toast';

export function useInbox() {
  const inbox = useInboxStore((state) => state);
  const isKnown = useIsInboxKnown();
  const { mutate: open, error } = useMutation({ mutationFn: () => checkInbox() });
  const refresh = useMutation({ mutationFn: () => checkInbox(), onError: showError });
  const older = useMutation({
    mutationFn: (count: number) => checkInbox(count),
    onError: showError,
  });
  useEffect(() => open(), [open]);

  return {
    messages: useMemo(() => messagesOf(inbox), [inbox]),
    isLoading: !isKnown && !error,
    error: isKnown ? null : error,
    isRefreshing: refresh.isPending,
    refresh: () => refresh.mutate(),
    hasOlder: inbox.hasOlder,
    isLoadingOlder: older.isPending,
    loadOlder: () => older.mutate(inbox.listed.length + DEFAULT_PAGE_SIZE),
  };
}
