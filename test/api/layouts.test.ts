import { PINS_PER_PLAN, routes } from '@pindocket/contract';
import { loadInstallation } from '@pindocket/server/configuration/installation';
import { updateItems } from '@pindocket/server/items/updateItems';
import { savePlan } from '@pindocket/server/layouts/plans';
import { systemActor } from '@pindocket/server/rights/actor';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { storeItems } from '../support/bulk';
import { deleteItem } from '../support/deleteItem';
import {
  formOf,
  isDark,
  isUpright,
  orientedJpeg,
  plainPng,
  readPixels,
  smallPdf,
} from '../support/mediaFixtures';
import { BACKENDS, startTestServer } from '../support/testServer';

describe.each(BACKENDS)('plans on %s', (kind) => {
  let server, admin, tech, requester, viewer, newcomer;
  beforeAll(async () => {
    server = await startTestServer(kind);
    admin = await server.consoleOf('admin');
    [tech, requester, viewer, newcomer] = await Promise.all(
      ['tech7', 'requester', 'viewer', 'newcomer'].map(server.phoneOf),
    );
  });
  afterAll(() => server.stop());

  const aPlan = async (id) => savePlan(server.backend, { id, name: id, picture: await plainPng() });
  const upload = (parts, user = admin) => user.send(routes.uploadPlan, { body: formOf(parts) });
  const pin = (user, { id }, layoutId, { key, ...point } = {}) =>
    user.send(routes.setPin, {
      params: { id },
      body: { layoutId, x: 0.25, y: 0.75, ...point },
      key,
    });
  const pinsOn = (user, id) => user.ok(routes.listPins, { params: { id } });
  const download = ({ headers }, { imageUrl }) => fetch(server.origin + imageUrl, { headers });
  const pictureOf = async (plan) => Buffer.from(await (await download(tech, plan)).arrayBuffer());
  const plans = async () => (await tech.ok(routes.getConfig)).layouts;

  test('a pin is stored with its history, and causes no conflict', async () => {
    await aPlan('roof');
    const job = await tech.create('jobs', { summary: 'Belt squeal' });
    const { item } = (await pin(tech, job, 'roof')).body;
    expect(item.layoutPin).toEqual({ layoutId: 'roof', x: 0.25, y: 0.75 });
    expect(item).toMatchObject({ version: job.version, revision: job.revision + 1 });
    expect((await tech.details(job.id)).item).toEqual(item);
    const { entries } = await tech.ok(routes.getHistory, { params: { id: job.id } });
    expect(entries[0]).toMatchObject({ kind: 'pin', label: 'roof', userId: 'tech7' });
  });

  test('a repeat does not move the pin back', async () => {
    await aPlan('yard');
    const job = await tech.create('jobs', { summary: 'Gate' });
    await pin(tech, job, 'yard', { key: 'first' });
    await pin(tech, job, 'yard', { key: 'second', x: 0.5 });
    expect((await pin(tech, job, 'yard', { key: 'first' })).status).toBe(200);
    expect((await tech.details(job.id)).item.layoutPin.x).toBe(0.5);
  });

  test('a pin needs a plan, a point on it and the right to contribute', async () => {
    await aPlan('hall');
    const job = await tech.create('jobs', { summary: 'Lamp' });
    expect((await pin(tech, job, 'attic')).body.fields).toHaveProperty('layoutId');
    expect((await pin(tech, job, 'hall', { x: 1.01 })).body.fields).toHaveProperty('x');
    expect((await pin(viewer, job, 'hall')).status).toBe(403);
    expect((await pin(requester, job, 'hall')).status).toBe(404);
    expect((await tech.details(job.id)).item.layoutPin).toBeUndefined();
  });

  test('a closed item keeps a pin dropped earlier as late, and refuses a new one until reopened', async () => {
    await aPlan('loft');
    const job = await tech.create('jobs', { summary: 'Tank' });
    const closed = (await tech.act(job, 'close', { reason: 'Done' })).body.item;
    expect((await pin(tech, job, 'loft', { ageMs: 600_000 })).status).toBe(200);
    expect((await pin(tech, job, 'loft', { x: 0.9 })).body.code).toBe('item_closed');
    expect((await tech.details(job.id)).item.layoutPin).toEqual({
      layoutId: 'loft',
      x: 0.25,
      y: 0.75,
    });
    const { entries } = await tech.ok(routes.getHistory, { params: { id: job.id } });
    expect(entries[0]).toMatchObject({ kind: 'pin', label: 'loft (late)' });

    await tech.act(closed, 'reopen');
    expect((await pin(tech, job, 'loft', { x: 0.9 })).status).toBe(200);
  });

  test('a plan lists only the pins of items that the user may read', async () => {
    await Promise.all([aPlan('ward'), aPlan('cellar')]);
    const [pump, safe, gone, boiler] = await storeItems(server, 'assets', [
      { name: 'Pump' },
      { name: 'Safe', secure: true },
      { name: 'Old pump' },
      { name: 'Boiler' },
    ]);
    for (const item of [pump, safe, gone]) await pin(tech, item, 'ward');
    await pin(tech, boiler, 'cellar');
    await deleteItem(server, gone.id);
    const titlesFor = async (user) => (await pinsOn(user, 'ward')).pins.map(({ title }) => title);
    expect(await titlesFor(tech)).toEqual(['Safe', 'Pump']);
    expect(await titlesFor(requester)).toEqual(['Pump']);
    expect(await titlesFor(viewer)).toEqual([]);
    await expect(titlesFor(newcomer)).rejects.toThrow('404');
  });

  test('on a full plan, finished jobs give way to open items', async () => {
    await aPlan('plant');
    const job = await tech.create('jobs', { summary: 'Finished' });
    await pin(tech, job, 'plant');
    await tech.act(job, 'close', { reason: 'Done' });
    expect(await pinsOn(tech, 'plant')).toMatchObject({ pins: [{ closed: true }], hasMore: false });

    const valves = await storeItems(server, 'assets', Array(PINS_PER_PLAN).fill({ name: 'Valve' }));
    const actor = systemActor(await loadInstallation(server.backend.stores));
    const edits = valves.map((item) => ({
      item,
      set: { layoutPin: { layoutId: 'plant', x: 0, y: 1 } },
    }));
    await server.backend.stores.transaction((stores) =>
      updateItems({ stores, actor }, actor.services.get('assets'), edits, { kind: 'pin' }),
    );
    const { pins, hasMore } = await pinsOn(tech, 'plant');
    expect(pins.map(({ title }) => title)).toEqual(Array(PINS_PER_PLAN).fill('Valve'));
    expect(hasMore).toBe(true);
  });

  test('an uploaded plan reaches phones upright, and only people with work to do', async () => {
    const { body: plan } = await upload({ name: 'Level 2', file: await orientedJpeg(6) });
    expect(plan).toMatchObject({ name: 'Level 2', widthPx: 240, heightPx: 360 });
    expect(await plans()).toContainEqual(plan);
    expect(await isUpright(await pictureOf(plan))).toBe(true);
    expect((await download(admin, plan)).headers.get('content-type')).toBe('image/webp');
    expect((await download(newcomer, plan)).status).toBe(404);
    expect((await download(server.stranger, plan)).status).toBe(401);
  });

  test('a new picture gets a new address, and keeps the pins', async () => {
    const before = await aPlan('annex');
    expect(await aPlan('annex')).toEqual(before);
    await pin(tech, await tech.create('jobs', { summary: 'Door' }), 'annex');
    const { body: after } = await upload({ id: 'annex', name: 'Annex', file: await plainPng(90) });
    expect((await plans()).filter(({ id }) => id === 'annex')).toEqual([after]);
    expect((await download(tech, before)).status).toBe(404);
    expect((await pinsOn(tech, 'annex')).pins).toHaveLength(1);
  });

  test('a file that is no picture is refused, and so is anyone but an administrator', async () => {
    const before = await plans();
    const file = await plainPng();
    const svg = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');
    expect((await upload({ name: 'A', file: smallPdf() })).body.message).toMatch(/PDF.*Use PNG/);
    expect((await upload({ name: 'A', file: svg })).status).toBe(415);
    expect((await upload({ name: 'A', file: file.subarray(0, 80) })).status).toBe(400);
    expect((await upload({ name: ' ', file })).body.fields).toHaveProperty('name');
    expect((await upload({ name: 'A', file }, await server.consoleOf('dispatcher'))).status).toBe(
      403,
    );
    expect(await plans()).toEqual(before);
  });

  test('a plan can be renamed, and removed once nothing is pinned on it', async () => {
    const params = { id: (await aPlan('shed')).id };
    const job = await tech.create('jobs', { summary: 'Lock' });
    await pin(tech, job, 'shed');
    await admin.ok(routes.renamePlan, { params, body: { name: 'Tool shed' } });
    const refusal = await admin.send(routes.removePlan, { params });
    expect(refusal.body.message).toMatch(new RegExp(`Tool shed.*${job.id}`));

    await deleteItem(server, job.id);
    await admin.ok(routes.removePlan, { params });
    expect((await plans()).map(({ id }) => id)).not.toContain('shed');
    expect((await admin.send(routes.renamePlan, { params, body: { name: 'B' } })).status).toBe(404);
  });

  test('a 7200 px plan fits a phone, and its fine strokes stay apart', async () => {
    // Two strokes of 4 px, as in small lettering, on a transparent sheet.
    const svg =
      '<svg width="12" height="40"><path d="M2 0v40M10 0v40" stroke="black" stroke-width="4"/></svg>';
    const margins = { left: 3600, right: 3588, top: 3600, bottom: 3560, background: '#0000' };
    const file = await sharp(Buffer.from(svg)).extend(margins).png().toBuffer();
    const { body: plan } = await upload({ name: 'Site', file });
    const { width, height, at } = await readPixels(await pictureOf(plan));
    expect([plan.widthPx, plan.heightPx, width, height]).toEqual([4096, 4096, 4096, 4096]);
    const isInked = (x) => isDark(at((x * width) / 7200 - 0.5, (3620 * height) / 7200));
    expect([3590, 3602, 3606, 3610].map(isInked)).toEqual([false, true, false, true]);
  });
});
