import { type RuleContext, type UserConfig, dayIn } from '@pindocket/contract';
import { use } from 'react';
import { SessionContext } from '@/context/SessionContext';

/** Who is signed in, and the services within their rights. */
export const useSession = (): UserConfig => use(SessionContext) as UserConfig;

export function useRuleContext(): RuleContext {
  const { user, installation } = useSession();
  return { userId: user.id, today: dayIn(installation.timeZone) };
}
