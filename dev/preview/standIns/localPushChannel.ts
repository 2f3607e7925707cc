import { inboxMessageSchema } from '@pindocket/contract';
import { randomUUID } from 'expo-crypto';
import type { PushChannel } from '@/socket/pushChannel';

const testPushSchema = inboxMessageSchema.pick({ title: true, body: true, itemRef: true });

/**
 * Emits a test message, with no server, for each
 * `postMessage({type: 'pindocket:test-push', title, body, itemRef?})` to the preview's window.
 */
export const localPushChannel: PushChannel = {
  subscribe(handler) {
    function onMessage({ data }: MessageEvent<{ type?: string } | null>) {
      if (data?.type !== 'pindocket:test-push') return;
      handler({
        ...testPushSchema.parse(data),
        id: randomUUID(),
        kind: 'announcement',
        receivedAt: new Date().toISOString(),
        read: false,
      });
    }
    window.addEventListener('message', onMessage);
    return () => window.removeEventListener('message', onMessage);
  },
  registerDevice: async () => undefined,
};
