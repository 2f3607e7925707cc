import { z } from '@pindocket/contract';
import { useEffect, useState } from 'react';
import { createRecordStore } from '@/offline/recordStore';

const typed = createRecordStore('typedComments', z.string());

/** The comment being written on an item. After a kill or a 401 it is back in its box. */
export function useTypedComment(itemId: string) {
  const [text, setText] = useState(() => typed.useStore.getState().records[itemId] ?? '');

  useEffect(() => {
    // Where storage is full, Send says so.
    (text ? typed.put(itemId, text) : typed.remove(itemId)).catch(() => undefined);
  }, [itemId, text]);
  // Leaving has asked first. Once the session has ended, nothing is removed.
  useEffect(() => () => void typed.remove(itemId).catch(() => undefined), [itemId]);

  return [text, setText] as const;
}
