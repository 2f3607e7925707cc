import { Problem, type User } from '@pindocket/contract';
import type { Backend } from '../backend';
import type { Mail } from './mail';

export type Channel = 'mail' | 'sms';

export interface Letter extends Omit<Mail, 'to'> {
  /** The shorter wording for SMS. */
  brief: string;
}

/** Sends by the preferred channel, or by the other where the user or the server lacks that one. */
export async function sendToUser(
  { mail, sms }: Pick<Backend, 'mail' | 'sms'>,
  { name, email, phone }: User,
  { brief, ...letter }: Letter,
  preferred: Channel = 'mail',
): Promise<Channel> {
  const senders = {
    mail: mail && email ? () => mail.send({ ...letter, to: email }) : undefined,
    sms: sms && phone ? () => sms.send({ to: phone, text: brief }) : undefined,
  };
  const other = preferred === 'mail' ? 'sms' : 'mail';
  const channel = senders[preferred] ? preferred : other;
  const send = senders[channel];
  if (!send) {
    throw new Problem('no_address', {
      message: `Reaching ${name} takes an e-mail address and SMTP_URL, or a phone number and SMS_URL`,
    });
  }
  await send().catch((error: Error) => {
    const what = channel === 'mail' ? 'e-mail' : 'text';
    throw new Problem('delivery_failed', {
      message: `The ${what} could not be sent: ${error.message}`,
    });
  });
  return channel;
}
