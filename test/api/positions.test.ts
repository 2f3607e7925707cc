import { POSITIONS_PER_BATCH, routes } from '@pindocket/contract';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { BACKENDS, startTestServer } from '../support/testServer';

const MINUTE = 60_000;

describe.each(BACKENDS)('positions on %s', (kind) => {
  let server;
  beforeAll(async () => {
    server = await startTestServer(kind);
  });
  afterAll(() => server.stop());

  const fix = (lat, ageMs = 0) => ({ lat, lng: -1.4, accuracy: 12, ageMs });
  const report = (phone, ...positions) =>
    phone.send(routes.reportPositions, { body: { positions } });
  const keptFor = async (userId) =>
    (await server.backend.stores.positions.list()).filter((kept) => kept.userId === userId);

  test('only the latest is kept, in whatever order they arrive', async () => {
    const phone = await server.phoneOf('tech7');
    await report(phone, fix(50.1, 60 * MINUTE), fix(50.2, 20 * MINUTE), fix(50.3, 40 * MINUTE));
    await report(phone, fix(50.4, 30 * MINUTE));
    expect(await keptFor('tech7')).toMatchObject([{ lat: 50.2, lng: -1.4, accuracy: 12 }]);
    await report(phone, fix(50.5));
    expect(await keptFor('tech7')).toMatchObject([{ lat: 50.5 }]);
  });

  test.each(['erasePosition', 'endSession'])(
    "%s erases the user's own, and no other",
    async (name) => {
      const [mate, viewer] = await Promise.all(['mate', 'viewer'].map(server.phoneOf));
      await Promise.all([report(mate, fix(51)), report(viewer, fix(52))]);
      await mate.ok(routes[name]);
      expect(await keptFor('mate')).toEqual([]);
      expect(await keptFor('viewer')).toHaveLength(1);
    },
  );

  test('a batch that is empty, too long or off the globe is refused', async () => {
    const phone = await server.phoneOf('requester');
    for (const batch of [
      [],
      Array(POSITIONS_PER_BATCH + 1).fill(fix(50)),
      [fix(91)],
      [fix(50, -1)],
    ]) {
      const { status, body } = await report(phone, ...batch);
      expect([status, body.message]).toEqual([400, expect.stringContaining('positions')]);
    }
    expect(await keptFor('requester')).toEqual([]);
  });
});

test('a report that races with unregistering neither fails nor stays', async () => {
  const server = await startTestServer('postgres');
  onTestFinished(() => server.stop());
  const phone = await server.phoneOf('tech7');
  const report = () =>
    phone.send(routes.reportPositions, { body: { positions: [{ lat: 50, lng: 0 }] } });
  const reports = () => Array.from({ length: 10 }, report);
  const answers = await Promise.all([...reports(), phone.send(routes.endSession), ...reports()]);
  expect(answers.filter(({ status }) => status >= 500)).toEqual([]);
  expect(await server.backend.stores.positions.list()).toEqual([]);
});
