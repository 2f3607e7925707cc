import { type DataItem, fillValues } from '@pindocket/contract';
import { addAttachment } from '@pindocket/server/attachments/addAttachment';
import { setChecklistEntry } from '@pindocket/server/checklist/setChecklistEntry';
import { postComment } from '@pindocket/server/comments/postComment';
import { forwardItem } from '@pindocket/server/inbox/forwardItem';
import { sendAnnouncement } from '@pindocket/server/inbox/sendAnnouncement';
import { withStaging } from '@pindocket/server/media/staging';
import { openService } from '@pindocket/server/rights/access';
import type { Work } from '@pindocket/server/rights/actor';
import { drawSignature, drawWornBelt } from './drawEvidence';

export interface Stage {
  /** The work of one of the demo's users. */
  as(userId: string): Work;
  mediaDir: string;
}

type UploadFields = Parameters<typeof addAttachment>[2]['fields'];

const workerOn = (stage: Stage, { values }: DataItem) => stage.as(String(values.assignee));

const checklistOf = async ({ stores }: Work, { id }: DataItem) =>
  (await stores.parts.ofItems([id])).get(id)?.checklist ?? [];

const attach = (stage: Stage, item: DataItem, fields: UploadFields, bytes: Buffer) =>
  withStaging(stage.mediaDir, async (staging) =>
    addAttachment(
      workerOn(stage, item),
      item.id,
      { fields, file: await staging.receive([bytes]) },
      staging,
    ),
  );

/** Has the item's assignee tick or pass the first entries of its checklist. */
export async function workThrough(stage: Stage, item: DataItem, count = Infinity): Promise<void> {
  const work = workerOn(stage, item);
  const entries = await checklistOf(work, item);
  for (const { id, kind } of entries.slice(0, count)) {
    const result = kind === 'result' ? 'pass' : undefined;
    await setChecklistEntry(work, { id: item.id, entryId: id }, { done: true, result });
  }
}

/** Has the assignee fail one check, and gives the remedial job that the service then offers. */
export async function failCheck(stage: Stage, item: DataItem, place: number, note: string) {
  const work = workerOn(stage, item);
  const entry = (await checklistOf(work, item))[place];
  const template = work.actor.services.get(item.serviceId)?.remedial;
  if (!entry || !template) throw new Error(`${item.id} has no check that offers a remedial job`);
  await setChecklistEntry(
    work,
    { id: item.id, entryId: entry.id },
    { done: true, result: 'fail', note },
  );
  const { fields } = openService(work.actor, template.serviceId);
  const check = { text: entry.text, note };
  return { values: fillValues(fields, template.values, { ...work.actor, item, check }) };
}

export async function signOff(stage: Stage, items: readonly DataItem[]): Promise<void> {
  const signature = await drawSignature();
  for (const item of items) {
    await attach(
      stage,
      item,
      { id: `${item.id}-signed`, type: 'signature', signerName: 'R. Lindqvist' },
      signature,
    );
  }
}

/** This morning's talk and evidence, which also fills the technician's inbox. */
export async function playMorning(stage: Stage, jobs: readonly DataItem[]): Promise<void> {
  const [door, belt, leak] = ['Fire door', 'Belt', 'Leak'].map((start) =>
    jobs.find(({ title }) => title.startsWith(start)),
  );
  if (!door || !belt || !leak) throw new Error('The demo lacks one of the morning’s jobs');
  const say = (userId: string, { id }: DataItem, text: string) =>
    postComment(stage.as(userId), id, { id: `${id}-${userId}`, text });

  for (const roleId of ['technician', 'inspector']) {
    await sendAnnouncement(stage.as('admin'), {
      to: { roleId },
      title: 'Power shutdown',
      body: 'Level 2, Saturday 6:00 to 9:00.',
    });
  }
  await say('tech', door, 'The closer has lost its oil. I have asked Stores for a new one.');
  await say('admin', door, 'The closer arrives on Monday.');

  await workThrough(stage, belt, 2);
  await attach(stage, belt, { id: 'belt', type: 'photo' }, await drawWornBelt(false));
  await attach(
    stage,
    belt,
    { id: 'belt-marked', type: 'photo', annotatedFrom: 'belt' },
    await drawWornBelt(true),
  );
  await say('tech', belt, 'The belt is frayed on the slack side. Do we have an SPZ 1250?');
  await say('mate', belt, 'Yes, in bay 3. I will bring one up.');

  await forwardItem(stage.as('duty'), leak.id, {
    id: 'leak',
    toUserId: 'tech',
    message: 'Can you take this one before lunch?',
  });
}
