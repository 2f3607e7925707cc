import type { ScheduleStore } from '@pindocket/server/schedules/schedules.store';
import type { OpenTable } from './tables';

export function schedulesInMemory(open: OpenTable): ScheduleStore {
  const lastDays = open<string>('schedule runs');
  return {
    async claim(scheduleId, day) {
      if ((lastDays.get(scheduleId) ?? '') >= day) return false;
      lastDays.set(scheduleId, day);
      return true;
    },
  };
}
