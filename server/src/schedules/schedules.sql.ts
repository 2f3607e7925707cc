import type { Database } from '../database/tables';
import type { ScheduleStore } from './schedules.store';

export const schedulesSql = (db: Database): ScheduleStore => ({
  async claim(scheduleId, day) {
    const { numInsertedOrUpdatedRows } = await db
      .insertInto('schedule_runs')
      .values({ schedule_id: scheduleId, day })
      .onConflict((conflict) =>
        conflict.column('schedule_id').doUpdateSet({ day }).where('schedule_runs.day', '<', day),
      )
      .executeTakeFirstOrThrow();
    return numInsertedOrUpdatedRows === 1n;
  },
});
