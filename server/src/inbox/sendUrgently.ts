import { type ItemRef, Problem } from '@pindocket/contract';
import type { Api } from '../http/api';
import { presentItem } from '../items/presentItems';
import { type Channel, sendToUser } from '../messaging/sendToUser';
import { openItem } from '../rights/access';
import { type Work, actorFor } from '../rights/actor';
import { presentMessages } from './readInbox';

const SMS_LENGTH = 300;

/** What the item's card names, such as its room, so that a text alone says where to go. */
async function whereabouts(work: Work, { itemId }: ItemRef): Promise<string> {
  const { service, item } = await openItem(work, itemId);
  const { lookupTitles } = await presentItem(work, service, item);
  const keys = new Set([...service.positionFrom, ...service.listFields]);
  return [...keys].flatMap((key) => lookupTitles[key] ?? []).join(', ');
}

/** Repeats a message by mail or SMS, under the rights that its reader has by then. Throws to be retried. */
export async function sendUrgently(
  { app, backend, installations }: Api,
  channel: Channel,
  messageId: string,
): Promise<void> {
  const { stores } = backend;
  const installation = await installations.current();
  const stored = await stores.messages.find(messageId);
  const user = stored && installation.activeUser(stored.userId);
  if (!user) return;
  const work = { stores, actor: actorFor(installation, user) };
  const [message] = await presentMessages(work, [stored]);
  if (!message || (message.itemRef && message.itemTitle === undefined)) return;

  const { title: subject, itemRef } = message;
  const body = [message.body, itemRef && (await whereabouts(work, itemRef))]
    .filter(Boolean)
    .join('\n');
  const letter = {
    subject,
    text: `${body}\n\nOpen your Pindocket inbox for ${installation.configuration.name} to see more.`,
    brief: [...`${subject}\n${body}`].slice(0, SMS_LENGTH).join(''),
  };
  await sendToUser(backend, user, letter, channel).catch((error: unknown) => {
    // Trying again finds no address either.
    if (error instanceof Problem && error.code === 'no_address') app.log.warn(error.message);
    else throw error;
  });
}
