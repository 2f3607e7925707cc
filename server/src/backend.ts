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
  close(): Promise<void>;
}
