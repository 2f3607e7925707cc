import type { Backend } from '../backend';
import type { Settings } from '../settings';
import { smtpMail } from './mail';
import { gatewaySms } from './sms';

export const sendersFor = (settings: Settings): Pick<Backend, 'mail' | 'sms'> => ({
  mail: settings.smtpUrl ? smtpMail(settings.smtpUrl, settings.mailFrom) : undefined,
  sms: settings.smsUrl ? gatewaySms(settings.smsUrl, settings.smsToken) : undefined,
});
