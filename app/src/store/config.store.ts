import {
  type RuleContext,
  type ServiceConfig,
  type UserConfig,
  dayIn,
  userConfigSchema,
} from '@pindocket/contract';
import { lightFormat } from 'date-fns/lightFormat';
import { useMemo } from 'react';
import { create } from 'zustand';
import { fetchConfig } from '@/api/session.api';
import { getAdapters } from '@/device/adapters';
import { parseStored } from '@/offline/storage/storedJson';

const KEY = 'config/v1';
const FRESH_MS = 30_000;

export const useConfigStore = create<{ config?: UserConfig }>(() => ({}));

/** Counts sessions, so that a slow answer to one user is never shown to the next. */
let era = 0;
let fetchedAt = 0;

export async function restoreConfig(): Promise<void> {
  const text = await getAdapters()
    .storage.getItem(KEY)
    .catch(() => null);
  useConfigStore.setState({ config: parseStored(userConfigSchema, text ?? '') });
}

export async function refreshConfig(): Promise<void> {
  const askedIn = era;
  const config = await fetchConfig();
  fetchedAt = Date.now();
  const text = JSON.stringify(config);
  // An unchanged configuration keeps its identity, so nothing is drawn or fetched again.
  if (askedIn !== era || text === JSON.stringify(useConfigStore.getState().config)) return;
  useConfigStore.setState({ config });
  await getAdapters().storage.setItem(KEY, text);
}

/** In the background. If it fails, the stored configuration goes on serving. */
export function refreshStaleConfig(): void {
  if (Math.abs(Date.now() - fetchedAt) > FRESH_MS) refreshConfig().catch(() => undefined);
}

export async function forgetConfig(): Promise<void> {
  era += 1;
  useConfigStore.setState({ config: undefined });
  await getAdapters().storage.removeItem(KEY);
}

/** For screens, sheets and listeners, which are mounted only once the configuration is there. */
export function useConfig(): UserConfig {
  const config = useConfigStore((state) => state.config);
  if (!config) throw new Error('The configuration is not loaded');
  return config;
}

/** `undefined` where the service is gone or the user may not read it. */
export const useService = (serviceId: string | undefined): ServiceConfig | undefined =>
  useConfigStore(({ config }) => config?.services.find(({ id }) => id === serviceId));

/** Hermes knows only the zones that its system lists. For another, the phone's own day serves. */
function todayIn(timeZone: string): string {
  try {
    return dayIn(timeZone);
  } catch {
    return lightFormat(new Date(), 'yyyy-MM-dd');
  }
}

let lastAsked = { timeZone: '', minute: 0, today: '' };

/** Every row of a list asks, and formatting a date is slow. A day begins only on a whole minute. */
function recentTodayIn(timeZone: string): string {
  const minute = Math.floor(Date.now() / 60_000);
  if (lastAsked.timeZone !== timeZone || lastAsked.minute !== minute)
    lastAsked = { timeZone, minute, today: todayIn(timeZone) };
  return lastAsked.today;
}

export const ruleContextOf = (config: UserConfig): RuleContext => ({
  userId: config.user.id,
  today: recentTodayIn(config.installation.timeZone),
});

export function useRuleContext(): RuleContext {
  const { userId, today } = ruleContextOf(useConfig());
  return useMemo(() => ({ userId, today }), [userId, today]);
}
