import type { Server as SocketServer } from 'socket.io';
import type { RunJobs } from './jobs/jobs.store';
import type { MailSender } from './messaging/mail';
import type { SmsSender } from './messaging/sms';
import type { Settings } from './settings';
import type { Stores } from './stores';

/** Everything outside the process that the server's rules reach. */
export interface Backend {
  settings: Settings;
  stores: Stores;
  mail?: MailSender;
  sms?: SmsSender;
  runJobs: RunJobs;
  /** Makes these sockets one with those of the installation's other servers. */
  shareSockets(sockets: SocketServer): Promise<void>;
  close(): Promise<void>;
}
