import { Problem } from '@pindocket/contract';
import type { Api } from '../http/api';
import { type Channel, sendToUser } from '../messaging/sendToUser';
import { actorFor } from '../rights/actor';
import { presentMessages } from './readInbox';

const SMS_LENGTH = 300;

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
  const [message] = await presentMessages({ stores, actor: actorFor(installation, user) }, [
    stored,
  ]);
  if (!message || (message.itemRef && message.itemTitle === undefined)) return;

  const subject = `Urgent: ${message.title}`;
  const letter = {
    subject,
    text: `${message.body}\n\nOpen your Pindocket inbox for ${installation.configuration.name} to see more.`,
    brief: [...`${subject}\n${message.body}`].slice(0, SMS_LENGTH).join(''),
  };
  await sendToUser(backend, user, letter, channel).catch((error: unknown) => {
    // Trying again finds no address either.
    if (error instanceof Problem && error.code === 'no_address') app.log.warn(error.message);
    else throw error;
  });
}
