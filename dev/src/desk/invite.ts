import type { Backend } from '@pindocket/server/backend';
import { loadInstallation } from '@pindocket/server/configuration/installation';
import { sendInvitation } from '@pindocket/server/sessions/invitations';
import { type Mailbox, linkIn } from '../standIns/mailbox';

/** Sends a real invitation, and gives the link that arrived in the mailbox. */
export async function invite(backend: Backend, mailbox: Mailbox, userId: string): Promise<string> {
  const installation = await loadInstallation(backend.stores);
  await sendInvitation(backend, installation, userId);
  const named = `userId=${encodeURIComponent(userId.toLowerCase())}&`;
  const link = mailbox.messages.map(linkIn).find((found) => found?.includes(named));
  if (!link) throw new Error(`The invitation for ${userId} did not reach the mailbox`);
  return link;
}
