import { type User, normaliseSignInName, userSchema } from '@pindocket/contract';
import type { Backend } from '../backend';
import { changeConfiguration, mergeChange } from '../configuration/changeConfiguration';
import { parseConfiguration } from '../configuration/checks/faults';
import { loadInstallation } from '../configuration/installation';
import { sendInvitation } from '../sessions/invitations';

export async function addAdministrator(
  { stores }: Backend,
  userId: string,
  details: Partial<Pick<User, 'name' | 'email' | 'phone'>>,
): Promise<void> {
  const id = normaliseSignInName(userId);
  await changeConfiguration(stores, ({ configuration }) => {
    const known = configuration.users.find((user) => user.id === id);
    const user = parseConfiguration(userSchema, {
      id,
      name: userId,
      ...known,
      ...details,
      admin: true,
      disabled: false,
    });
    if (!user.email && !user.phone) throw new Error('Give --email or --phone, for sign-in codes.');
    return mergeChange(configuration, { users: [user] });
  });
  console.log(`${id} is an administrator. Open the console and sign in with that user ID.`);
}

export async function invite(
  backend: Backend,
  userId: string,
  { sms }: { sms?: boolean },
): Promise<void> {
  const installation = await loadInstallation(backend.stores);
  const channel = await sendInvitation(backend, installation, userId, sms ? 'sms' : 'mail');
  console.log(`Sent ${userId} an invitation by ${channel === 'sms' ? 'SMS' : 'e-mail'}.`);
}
