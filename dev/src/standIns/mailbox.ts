import type { AddressInfo } from 'node:net';
import Fastify from 'fastify';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface CaughtMessage {
  to: string;
  /** `SMS` for a text message. */
  subject: string;
  text: string;
}

type Receive = (message: CaughtMessage) => void;

async function startSmtpCatcher(receive: Receive) {
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        for (const { address } of envelope.rcptTo) receive({ to: address, subject, text });
        done();
      }, done);
    },
  });
  // A sender that is killed halfway resets its connection. Unheard, that would end the process.
  smtp.on('error', () => undefined);
  await new Promise<void>((listening) => smtp.listen(0, '127.0.0.1', listening));
  return {
    url: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    stop: () => new Promise<void>((closed) => smtp.close(closed)),
  };
}

async function startSmsGateway(receive: Receive) {
  const gateway = Fastify({ forceCloseConnections: true });
  gateway.post<{ Body: { to: string; text: string } }>('/', ({ body: { to, text } }) => {
    receive({ to, subject: 'SMS', text });
    return { ok: true };
  });
  return { url: await gateway.listen({ host: '127.0.0.1', port: 0 }), stop: () => gateway.close() };
}

export type Mailbox = Awaited<ReturnType<typeof startMailbox>>;

/** A local SMTP server and a local SMS gateway, which fill one list. */
export async function startMailbox() {
  const messages: CaughtMessage[] = [];
  const receive: Receive = (message) => void messages.unshift(message);
  const [smtp, gateway] = await Promise.all([startSmtpCatcher(receive), startSmsGateway(receive)]);
  return {
    /** Newest first. */
    messages,
    /** The settings that make a server send here. */
    environment: { SMTP_URL: smtp.url, SMS_URL: gateway.url },
    stop: async () => void (await Promise.all([smtp.stop(), gateway.stop()])),
  };
}

export const linkIn = ({ text }: CaughtMessage): string | undefined =>
  /\S+[?&]code=\S+/.exec(text)?.[0];
