import { routes } from '@pindocket/contract';
import { expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../support/testServer';

test("where a browser names only the Origin, the console's cookie writes from its own pages alone", async () => {
  const server = await startTestServer();
  onTestFinished(server.stop);
  const admin = await server.consoleOf('admin');
  const createFrom = async (origin: string) => {
    const input = { params: { id: 'jobs' }, body: { values: { summary: 'Leak' } } };
    return (await admin.send(routes.createItem, { ...input, headers: { origin } })).status;
  };

  expect(await createFrom(server.origin)).toBe(200);
  expect(await createFrom('http://127.0.0.1:1')).toBe(401);
  expect(await createFrom('null')).toBe(401);
});
