import { routes } from '@pindocket/contract';
import { type Locator, type Page, expect } from '@playwright/test';
import type { Site } from '../support/browser/demoSite';
import { DetailsPage } from './DetailsPage';

type Spot = [across: number, down: number];

/** A new work order for `tech`, with the server's own view of its attachments. */
export async function aFreshJob(site: Site, summary = 'Cracked basin in the lab') {
  const api = await site.phoneOf('tech');
  const { id } = await api.create('work-orders', { summary, assignee: 'tech' });
  return {
    id,
    api,
    attachments: async () => (await api.details(id)).attachments,
    bytesOf: ({ id: attachmentId }) =>
      api.ok(routes.getAttachmentFile, { params: { id, attachmentId } }),
  };
}

/** Attachments, and the screens that add to it. */
export class AttachmentsPage {
  constructor(readonly page: Page) {}

  button = (name: string | RegExp) => this.page.getByRole('button', { name, exact: true });

  /** The grid's tiles of one kind, in one upload state. */
  tiles = (title: string, state = 'Done') => this.button(new RegExp(`^${title}, .*, ${state}$`));

  async open(workOrderId: string) {
    await new DetailsPage(this.page).open('Work orders', workOrderId);
    await this.button(/^Attachments/).tap();
  }

  async add(way: 'Camera' | 'Gallery' | 'Record voice' | 'Signature') {
    await this.button('Add attachment').tap();
    await this.page.getByRole('dialog').getByRole('button', { name: way }).tap();
  }

  async pick(files: Record<string, Buffer>, mimeType = 'image/jpeg') {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.add('Gallery'),
    ]);
    await chooser.setFiles(
      Object.entries(files).map(([name, buffer]) => ({ name, mimeType, buffer })),
    );
  }

  /** Draws one mark in Annotate, between spots given as parts of the photo's width and height. */
  async mark(tool: string, colour: string, ...spots: Spot[]) {
    await this.page.getByRole('radio', { name: tool }).tap();
    await this.page.getByRole('radio', { name: colour }).tap();
    await this.stroke(this.page.getByRole('img', { name: 'Photo to mark' }), spots);
  }

  sign(
    spots: Spot[] = [
      [0.2, 0.6],
      [0.35, 0.3],
      [0.5, 0.65],
      [0.8, 0.4],
    ],
  ) {
    return this.stroke(this.page.getByRole('img', { name: 'Signature pad' }), spots);
  }

  /** A real finger's stroke, through Chromium's own touch input. */
  private async stroke(surface: Locator, spots: Spot[]) {
    await surface.tap({ trial: true });
    const { x, y, width, height } = await surface.boundingBox();
    const input = await this.page.context().newCDPSession(this.page);
    const touch = (type, ...at: Spot[]) =>
      input.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: at.map(([across, down]) => ({ x: x + across * width, y: y + down * height })),
      });
    await touch('touchStart', spots[0]);
    for (const [index, to] of spots.slice(1).entries()) {
      const between = (part: number) =>
        to.map((end, axis) => end * part + spots[index][axis] * (1 - part));
      for (const part of [0.25, 0.5, 0.75, 1]) await touch('touchMove', between(part) as Spot);
    }
    // A finger that lifts while moving starts a fling, and Chromium spends the next tap on ending it.
    await this.page.waitForTimeout(150);
    await touch('touchEnd');
    await input.detach();
    await expect(surface.locator('path').first()).toBeAttached();
  }
}
