import { randomUUID } from 'node:crypto';
import { routes } from '@pindocket/contract';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import {
  ORIENTATIONS,
  formOf,
  isUpright,
  mediaContainer,
  orientedJpeg,
  plainJpeg,
  plainPng,
  readPixels,
  smallPdf,
} from '../support/mediaFixtures';
import { BACKENDS, startTestServer } from '../support/testServer';

const HOUR = 3_600_000;
const photo = await plainJpeg(1200, 900);

describe.each(BACKENDS)('attachments on %s', (kind) => {
  let server, tech, job;
  beforeAll(async () => {
    server = await startTestServer(kind);
    tech = await server.phoneOf('tech7');
  });
  beforeEach(async () => {
    job = await tech.create('jobs', { summary: 'Leak' });
  });
  afterAll(() => server.stop());

  const post = (body, user = tech) =>
    user.send(routes.uploadAttachment, { params: { id: job.id }, body });
  const upload = (parts, user) =>
    post(formOf({ id: randomUUID(), type: 'photo', file: photo, ...parts }), user);
  const read = (route, { itemId, id }, { user = tech, headers } = {}) =>
    user.send(route, { params: { id: itemId, attachmentId: id }, headers });
  const fileOf = (attachment, options) => read(routes.getAttachmentFile, attachment, options);
  const thumbnailOf = (attachment, options) =>
    read(routes.getAttachmentThumbnail, attachment, options);
  const listed = async () => (await tech.details(job.id)).attachments;

  test('a photo is stored byte for byte, with a thumbnail, a revision and history', async () => {
    const { body } = await upload();
    expect(body).toMatchObject({
      mimeType: 'image/jpeg',
      sizeBytes: photo.length,
      widthPx: 1200,
      heightPx: 900,
      createdByName: 'Tess Okoro',
      uploadState: 'done',
      late: false,
    });
    const answer = await fetch(server.origin + body.url, { headers: tech.headers });
    expect(photo.equals(Buffer.from(await answer.arrayBuffer()))).toBe(true);
    expect(await readPixels((await thumbnailOf(body)).body)).toMatchObject({ width: 480 });

    const { item, attachments } = await tech.details(job.id);
    expect(attachments).toEqual([body]);
    expect(item.version).toBe(job.version);
    expect(item.revision).not.toBe(job.revision);
    const { entries } = await tech.ok(routes.getHistory, { params: { id: job.id } });
    expect(entries[0]).toMatchObject({ kind: 'attachment', label: 'photo' });
  });

  test('the file may come before the other parts', async () => {
    const parts = { file: await plainPng(), signerName: ' Zoë ', type: 'signature', id: 's1' };
    expect((await post(formOf(parts))).body).toMatchObject({ id: 's1', signerName: 'Zoë' });
  });

  test('an upload that is repeated, even at the same moment, is stored once', async () => {
    const racing = await Promise.all([1, 2, 3].map((ageMs) => upload({ id: 'p1', ageMs })));
    const again = await upload({ id: 'p1', ageMs: HOUR });
    for (const { body } of racing) expect(body).toEqual(again.body);
    expect(await listed()).toEqual([again.body]);
  });

  test('other content, or another author, under a used ID is refused', async () => {
    const first = await upload({ id: 'p1' });
    const refusals = [
      await upload({ id: 'p1', file: await plainJpeg() }),
      await upload({ id: 'p1', type: 'document' }),
      await upload({ id: 'p1' }, await server.phoneOf('mate')),
    ];
    expect(refusals.map(({ body }) => body.code)).toEqual(Array(3).fill('key_reused'));
    expect(await listed()).toEqual([first.body]);
  });

  test('evidence keeps its time of capture, and is marked late after the close', async () => {
    await tech.act(job, 'close', { reason: 'Done' });
    const { body } = await upload({ ageMs: 2 * HOUR });
    expect(body.late).toBe(true);
    expect((Date.parse(body.createdAt) - Date.parse(body.capturedAt)) / HOUR).toBeCloseTo(2, 1);
  });

  test.each(ORIENTATIONS)('EXIF orientation %i gives an upright thumbnail', async (orientation) => {
    const { body } = await upload({ file: await orientedJpeg(orientation) });
    expect(body).toMatchObject({ widthPx: 240, heightPx: 360 });
    expect(await isUpright((await thumbnailOf(body)).body)).toBe(true);
  });

  test('the content decides the type and the extension', async () => {
    const { body } = await upload({ fileName: 'page.html', declaredType: 'text/html' });
    expect(body).toMatchObject({ mimeType: 'image/jpeg', fileName: 'page.jpg' });
    const clip = await upload({ type: 'audio', file: mediaContainer('mp42') });
    expect(clip.body.mimeType).toBe('audio/mp4');
  });

  test('a document is a download under its own name, never a page', async () => {
    const { body } = await upload(
      { type: 'document', file: smallPdf(), fileName: "Plan d'été; v2.pdf" },
      await server.consoleOf('admin'),
    );
    expect(Object.fromEntries((await fileOf(body)).headers)).toMatchObject({
      'content-type': 'application/pdf',
      'content-disposition': "attachment; filename*=UTF-8''Plan%20d%27%C3%A9t%C3%A9%3B%20v2.pdf",
      'content-security-policy': expect.stringContaining('sandbox'),
      'x-content-type-options': 'nosniff',
    });
    expect((await thumbnailOf(body)).status).toBe(404);
  });

  test('a video is served by byte ranges', async () => {
    const video = mediaContainer('isom', 4000);
    const { body } = await upload({ type: 'video', file: video, durationMs: 120_400 });
    for (const [range, first, last] of [
      ['bytes=0-1', 0, 1],
      ['bytes=1000-', 1000, 3999],
      ['bytes=-500', 3500, 3999],
    ]) {
      const part = await fileOf(body, { headers: { range } });
      expect(part.status).toBe(206);
      expect(part.headers.get('content-range')).toBe(`bytes ${first}-${last}/4000`);
      expect(part.headers.get('content-type')).toBe('video/mp4');
      expect(part.body).toEqual(video.subarray(first, last + 1));
    }
    const beyond = await fileOf(body, { headers: { range: 'bytes=4000-' } });
    expect([beyond.status, beyond.headers.get('content-range')]).toEqual([416, 'bytes */4000']);
  });

  test("every byte is behind the item's rights", async () => {
    const [viewer, requester] = await Promise.all(['viewer', 'requester'].map(server.phoneOf));
    const { body } = await upload();
    const own = await requester.create('jobs', { summary: 'Mine' });
    for (const get of [fileOf, thumbnailOf]) {
      const allowed = await get(body, { user: viewer });
      const headers = { 'if-none-match': allowed.headers.get('etag') };
      expect(allowed.status).toBe(200);
      expect((await get(body, { user: server.stranger, headers })).status).toBe(401);
      expect((await get(body, { user: requester, headers })).body.code).toBe('item_unavailable');
      expect((await get({ ...body, itemId: own.id }, { user: requester })).status).toBe(404);
    }
    expect((await upload({}, viewer)).body.code).toBe('not_allowed');
    expect((await upload({}, requester)).body.code).toBe('item_unavailable');
  });

  function claimingSize(jpeg, edge) {
    const copy = Buffer.from(jpeg);
    const frameHeader = copy.indexOf(Buffer.from([0xff, 0xc0]));
    for (const offset of [5, 7]) copy.writeUInt16BE(edge, frameHeader + offset);
    return copy;
  }

  test.each([
    ['a HEIC photo', { file: mediaContainer('heic') }, 415, /HEIC.*Use JPG, PNG or WEBP/],
    ['a page', { type: 'document', file: Buffer.from('<html></html>') }, 415, /not supported/],
    ['a drawing in SVG', { file: Buffer.from('<svg width="9" height="9"/>') }, 415, /JPG/],
    ['an empty file', { file: Buffer.alloc(0) }, 415, /not supported/],
    ['a JPEG signature', { type: 'signature' }, 415, /Use PNG/],
    ['half a photo', { file: photo.subarray(0, photo.length / 2) }, 400, /damaged/],
    ['a vast picture', { file: claimingSize(photo, 10_001) }, 413, /100 megapixels/],
    ['a long video', { type: 'video', durationMs: 121_000 }, 413, /2 minutes/],
    ['a long voice clip', { type: 'audio', durationMs: 301_000 }, 413, /5 minutes/],
    ['no file', { file: undefined }, 400, /^file: Required/],
    ['two files', { second: photo }, 400, /files limit/],
    ['an ID with a slash', { id: 'a/b' }, 400, /^id:/],
    ['an unknown type', { type: 'sketch' }, 400, /^type:/],
    ['an age in words', { ageMs: 'soon' }, 400, /^ageMs:/],
    ['a long name', { signerName: 'x'.repeat(201) }, 400, /^signerName: At most 200/],
  ])('%s is refused with the reason', async (_, parts, status, reason) => {
    const refusal = await upload(parts);
    expect([refusal.status, refusal.body.message]).toEqual([status, expect.stringMatching(reason)]);
    expect(await listed()).toEqual([]);
  });

  test('a body that is not multipart is refused', async () => {
    expect((await post({ id: 'p1' })).body.code).toBe('invalid_request');
  });
});
