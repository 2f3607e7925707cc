export interface ScheduleStore {
  /**
   * Takes a schedule's run for a day, unless it has run for that day or a later one. Of several
   * transactions at once, one gets true, and the run is free again if that one rolls back.
   */
  claim(scheduleId: string, day: string): Promise<boolean>;
}
