import { type Invitation, Problem, normaliseSignInName } from '@pindocket/contract';
import NetInfo from '@react-native-community/netinfo';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { UnreachableError } from '@/api/client';
import { fetchInstallation, redeemCode } from '@/api/session.api';
import { getAdapters } from '@/device/adapters';
import { beginSession } from './session.store';

const DEVICE_KEY = 'device/v1';

/** Kept between sessions, so that the administrator sees one phone as one device. */
async function ownDeviceId(): Promise<string> {
  const { storage } = getAdapters();
  const deviceId = (await storage.getItem(DEVICE_KEY)) ?? randomUUID();
  await storage.setItem(DEVICE_KEY, deviceId);
  return deviceId;
}

/** A code goes only to an address that has named itself as the installation meant. */
async function findInstallation(domainId: string): Promise<string> {
  const origin = getAdapters().originOf(domainId);
  const found = origin && (await fetchInstallation(origin).catch(() => null));
  if (found && normaliseSignInName(found.domainId) === domainId) return origin;
  // A mistyped host fails just as no signal does. Only the phone knows which it was.
  const hasNoSignal = origin && !found && (await NetInfo.fetch()).isConnected === false;
  throw hasNoSignal ? new UnreachableError() : new Problem('installation_not_found');
}

export async function registerDevice(typed: Invitation): Promise<void> {
  const domainId = normaliseSignInName(typed.domainId);
  const origin = await findInstallation(domainId);
  const device = {
    domainId,
    userId: normaliseSignInName(typed.userId),
    deviceId: await ownDeviceId(),
  };
  const { sessionToken } = await redeemCode(origin, {
    ...device,
    deviceName: Constants.deviceName?.trim() || undefined,
    code: typed.code.trim(),
  });
  await beginSession({ ...device, origin, sessionToken, registeredAt: new Date().toISOString() });
}
