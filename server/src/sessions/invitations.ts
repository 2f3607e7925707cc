import { Problem, invitationLink, normaliseSignInName } from '@pindocket/contract';
import QRCode from 'qrcode';
import type { Backend } from '../backend';
import type { Installation } from '../configuration/installation';
import { type Channel, type Letter, sendToUser } from '../messaging/sendToUser';
import { issueCode } from './codes';

/** Sends a user a new registration code, and tells by which channel it went. */
export async function sendInvitation(
  backend: Backend,
  installation: Installation,
  userId: string,
  preferred?: Channel,
): Promise<Channel> {
  const user = installation.activeUser(normaliseSignInName(userId));
  if (!user) throw new Problem('not_found', { message: `There is no active user "${userId}"` });
  const { domainId, codeLifetimeHours, invitationAddress } = backend.settings;
  const code = await issueCode(backend.stores, user, 'phone', codeLifetimeHours * 3_600_000);
  const link = invitationLink({ domainId, userId: user.id, code }, invitationAddress);
  const details = `Domain ID: ${domainId}\nUser ID: ${user.id}\nRegistration code: ${code}`;
  const picture = await QRCode.toBuffer(link, { scale: 8 });
  const letter: Letter = {
    subject: `Your Pindocket invitation for ${installation.configuration.name}`,
    text: [
      `Hello ${user.name},`,
      `Open this link on your phone to register it:\n${link}`,
      'On another screen? Tap "Scan invitation" in Pindocket and scan the attached QR code.',
      `Or type these details into Pindocket:\n${details}`,
      `The code works once, within ${codeLifetimeHours} hours.`,
    ].join('\n\n'),
    attachments: [{ filename: 'invitation.png', content: picture, contentDisposition: 'inline' }],
    brief: `Pindocket\n${details}\n${link}`,
  };
  return sendToUser(backend, user, letter, preferred);
}
