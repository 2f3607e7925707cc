import { routes } from '@pindocket/contract';
import { request } from '@/api/client';
import { confirmLoss } from '@/utils/feedback';
import { counted } from '@/utils/format';
import { useCommand } from './useCommand';
import { useService } from './useService';

/** `onDone` finishes before anything is read again, so a page can leave the item that it deleted. */
export function useDeletion(onDone: () => void | Promise<void>) {
  const { id } = useService();
  const { mutate, isPending } = useCommand(async (body: { ids: string[]; deleted: boolean }) => {
    const { count } = await request(routes.setDeleted, { params: { id }, body });
    await onDone();
    return `${counted(count, 'item')} ${body.deleted ? 'deleted' : 'restored'}`;
  });

  async function remove(ids: string[]) {
    const isSure = await confirmLoss({
      title: `Delete ${ids.length === 1 ? ids.join() : counted(ids.length, 'item')}?`,
      message:
        'Deleted items leave every list and phone. You can restore them from “Deleted”, with all their history.',
      confirm: 'Delete',
    });
    if (isSure) mutate({ ids, deleted: true });
  }

  return { isPending, remove, restore: (ids: string[]) => mutate({ ids, deleted: false }) };
}
