import { CONSOLE_CODE_MINUTES, normaliseSignInName } from '@pindocket/contract';
import type { Backend } from '../backend';
import type { Installation } from '../configuration/installation';
import { sendToUser } from '../messaging/sendToUser';
import { mayUseConsole } from '../rights/actor';
import { issueCode } from '../sessions/codes';

/** Does nothing for a user who is unknown, disabled or without the right to the console. */
export async function sendConsoleCode(
  backend: Backend,
  installation: Installation,
  userId: string,
): Promise<void> {
  const user = installation.activeUser(normaliseSignInName(userId));
  if (!user || !mayUseConsole(installation, user)) return;
  const code = await issueCode(backend.stores, user, 'console', CONSOLE_CODE_MINUTES * 60_000);
  await sendToUser(backend, user, {
    subject: `Your sign-in code for the ${installation.configuration.name} console`,
    text: [
      `Hello ${user.name},`,
      `Sign-in code: ${code}`,
      `It works once, within ${CONSOLE_CODE_MINUTES} minutes. If you did not ask for it, ignore this message.`,
    ].join('\n\n'),
    brief: `Pindocket console sign-in code: ${code}`,
  });
}
