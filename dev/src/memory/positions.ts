import type { PositionStore, StoredPosition } from '@pindocket/server/positions/positions.store';
import type { OpenTable } from './tables';

export function positionsInMemory(open: OpenTable): PositionStore {
  const positions = open<StoredPosition>('positions');
  return {
    async keepLatest(position) {
      const known = positions.get(position.userId);
      if (!known || known.at <= position.at) positions.set(position.userId, position);
    },
    erase: async (userId) => void positions.removeWhere((position) => position.userId === userId),
    list: async () => positions.rows(),
  };
}
