import { LIMITS, type Moment, z } from '@pindocket/contract';
import type { Folder } from '../storage/folder';
import { readCached } from '../storage/storedJson';

export interface TimeSources {
  /** The phone's clock, which its user or its network may set at any time. */
  wall: () => number;
  /** Never set, but starts again with the app and may stand still while the phone sleeps. */
  uptime: () => number;
}

const stretchesSchema = z.array(z.object({ end: z.number(), length: z.number() }));

const clockSchema = z.object({
  /** Steady time less wall time. */
  correction: z.number(),
  last: z.number(),
  /** The server's time less steady time, when they were last compared. */
  server: z.object({ lead: z.number(), roundTrip: z.number() }).optional(),
  /** Stretches since then for which only the wall clock vouches: sleeps, restarts and jumps. */
  gaps: stretchesSchema,
  /** Time that such a stretch counted and the server did not. */
  errors: stretchesSchema,
});

const NAME = 'clock';
const TOLERANCE_MS = 2000;
const REMEMBERED = 200;

/**
 * Tells how long ago work was done, whatever has happened to the phone's clock since. A clock that
 * goes back is seen at once. One that goes forward looks like a sleep, until the server's time shows
 * that less has passed.
 */
export function createSteadyClock(folder: Folder, { wall, uptime }: TimeSources) {
  let clock: z.infer<typeof clockSchema> = { correction: 0, last: wall(), gaps: [], errors: [] };
  let lastUptime = uptime();

  function now(): number {
    const ran = uptime() - lastUptime;
    lastUptime += ran;
    const jump = wall() + clock.correction - (clock.last + ran);
    if (jump < -TOLERANCE_MS) clock.correction -= jump - 1;
    clock.last = Math.max(clock.last, wall() + clock.correction);
    if (Math.abs(jump) > TOLERANCE_MS) {
      const gap = { end: clock.last, length: Math.max(jump, 0) };
      clock.gaps = [...clock.gaps, gap].slice(-REMEMBERED);
    }
    return clock.last;
  }

  /** A clock set forward hides in the shortest gap that can hold it, and one set back in the shortest. */
  function blame(error: number, slack: number) {
    const [gap] = clock.gaps
      .filter(({ length }) => length >= error - slack)
      .sort((a, b) => a.length - b.length);
    if (gap) clock.errors = [...clock.errors, { end: gap.end, length: error }].slice(-REMEMBERED);
  }

  // Without its record the clock falls back on wall time, which is no reason to refuse work.
  const save = () => folder.write(NAME, JSON.stringify(clock)).catch(() => undefined);

  const loaded = readCached(folder, NAME, clockSchema).then((stored) => {
    clock = stored ?? { ...clock, last: wall() };
    lastUptime = uptime();
  });

  return {
    now,
    loaded,
    save,

    /** Marks the present, for work that is being done now. Follow it with `save`. */
    moment: (): Moment => ({ shown: new Date(wall()).toISOString(), steady: now() }),

    /** Whether the age of work done at `steady` rests on the wall clock alone. */
    isInDoubt(steady: number): boolean {
      now();
      return !!clock.server && clock.gaps.some(({ end }) => end > steady);
    },

    async compareWithServer<Answer extends { now: string }>(ask: () => Promise<Answer>) {
      await loaded;
      const askedAt = now();
      const answer = await ask();
      const roundTrip = now() - askedAt;
      // The phone slept meanwhile, so there is no telling when the server answered.
      if (roundTrip > LIMITS.requestTimeoutMs) return answer;
      const lead = Date.parse(answer.now) - askedAt - roundTrip / 2;
      const error = (clock.server?.lead ?? lead) - lead;
      const slack = TOLERANCE_MS + roundTrip + (clock.server?.roundTrip ?? 0);
      if (Math.abs(error) > slack) blame(error, slack);
      clock = { ...clock, server: { lead, roundTrip }, gaps: [] };
      await save();
      return answer;
    },

    ageOf(steady: number): number {
      const miscounted = clock.errors
        .filter(({ end }) => end > steady)
        .reduce((total, { length }) => total + length, 0);
      return Math.max(0, Math.round(now() - steady - miscounted));
    },
  };
}

export type SteadyClock = ReturnType<typeof createSteadyClock>;
