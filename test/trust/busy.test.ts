import { routes } from '@pindocket/contract';
import { loadInstallation } from '@pindocket/server/configuration/installation';
import { expect, onTestFinished, test, vi } from 'vitest';
import { startTestServer } from '../support/testServer';

test('writers who wait for a long transaction hold up nobody else, and lose nothing', async () => {
  const server = await startTestServer();
  onTestFinished(server.stop);
  const { stores } = server.backend;
  const tech = await server.phoneOf('tech7');
  const ids = [];
  for (let count = 0; count < 14; count++) {
    ids.push((await tech.create('assets', { name: `Pump ${count}` })).id);
  }
  const assets = (await loadInstallation(stores)).service('assets');

  const waiting = await stores.transaction(async (asAnImport) => {
    await asAnImport.items.find(assets, ids, 'update');
    const begun = vi.spyOn(stores, 'transaction');
    const comments = ids.map((id) =>
      tech.send(routes.postComment, { params: { id }, body: { id: 'c1', text: 'Greased' } }),
    );
    await expect.poll(() => begun.mock.calls.length, { timeout: 8000 }).toBe(ids.length);

    expect(await tech.list('assets')).toHaveLength(ids.length);
    expect(await tech.create('jobs', { summary: 'Leak' })).toMatchObject({ title: 'Leak' });
    return comments;
  });

  expect((await Promise.all(waiting)).map(({ status }) => status)).toEqual(ids.map(() => 200));
  for (const id of ids) expect((await tech.details(id)).comments).toHaveLength(1);
});
