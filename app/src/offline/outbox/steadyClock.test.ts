import { memoryFolder } from '../../../test/offline/memoryFolder';
import { createSteadyClock } from './steadyClock';

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;

/** A phone that has heard from the server and then done some work. */
async function afterWork(clockError = 0) {
  const folder = memoryFolder();
  const world = { real: Date.UTC(2027, 0, 7, 9), clockError, uptime: 0 };
  const time = { wall: () => world.real + world.clockError, uptime: () => world.uptime };
  const askServer = async () => ({ now: new Date(world.real).toISOString() });
  let clock = createSteadyClock(folder, time);
  await clock.compareWithServer(askServer);
  const first = clock.moment();

  return {
    work: () => clock.moment(),
    setClock: (by: number) => (world.clockError += by),
    sleep: (ms: number) => (world.real += ms),
    run(ms: number) {
      world.real += ms;
      world.uptime += ms;
    },
    async restart() {
      await clock.save();
      world.uptime = 0;
      clock = createSteadyClock(folder, time);
      await clock.loaded;
    },
    async minutesSince({ steady } = first) {
      if (clock.isInDoubt(steady)) await clock.compareWithServer(askServer);
      return Math.round(clock.ageOf(steady) / MINUTE);
    },
    isInDoubt: () => clock.isInDoubt(first.steady),
  };
}

test('needs no server while the app runs, however wrong the clock is', async () => {
  const phone = await afterWork(-5 * HOUR);
  phone.run(2 * HOUR);
  expect(phone.isInDoubt()).toBe(false);
  expect(await phone.minutesSince()).toBe(120);
});

test('counts sleep, and time for which the app was closed', async () => {
  const phone = await afterWork();
  phone.sleep(HOUR);
  await phone.restart();
  phone.sleep(HOUR);
  expect(await phone.minutesSince()).toBe(120);
});

describe.each([-10 * MINUTE, -48 * HOUR, 10 * MINUTE, 48 * HOUR])('a clock set by %d ms', (by) => {
  test('changes no age while the app runs', async () => {
    const phone = await afterWork();
    phone.run(HOUR);
    phone.setClock(by);
    const second = phone.work();
    phone.run(HOUR);
    expect([await phone.minutesSince(), await phone.minutesSince(second)]).toEqual([120, 60]);
  });

  test('changes no age while the app is closed', async () => {
    const phone = await afterWork();
    phone.sleep(HOUR);
    phone.setClock(by);
    await phone.restart();
    const second = phone.work();
    phone.run(HOUR);
    expect([await phone.minutesSince(), await phone.minutesSince(second)]).toEqual([120, 60]);
  });
});
