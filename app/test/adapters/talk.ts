import type { InboxMessage } from '@pindocket/contract';
import type { TalkAdapters } from '@/device/talk.adapters';

function createEvent<Value>() {
  const handlers = new Set<(value: Value) => void>();
  return {
    listen: (handler: (value: Value) => void) => {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
    emit: (value: Value) => handlers.forEach((handler) => handler(value)),
  };
}

const succeeding = () => jest.fn(async () => undefined);

export function createTalkAdapters() {
  const pushes = createEvent<InboxMessage>();
  const taps = createEvent<string>();
  const push = { subscribe: pushes.listen, emit: pushes.emit, registerDevice: succeeding() };
  const notifier = {
    prepare: succeeding(),
    isRefused: jest.fn(async () => false),
    show: succeeding(),
    setUnread: succeeding(),
    onTap: taps.listen,
    tap: taps.emit,
  };
  const backgroundCheck = { start: succeeding(), stop: succeeding() };
  return { push, notifier, backgroundCheck } satisfies TalkAdapters;
}
