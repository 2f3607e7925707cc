import {
  type ChecklistEntry,
  type InboxMessage,
  type ItemDetails,
  routes,
} from '@pindocket/contract';
import { stubRoute } from './api';
import { anItem } from './fixtures';

export const stubItem = (parts: Partial<ItemDetails> = {}) =>
  stubRoute(routes.getItem, () => ({
    item: anItem(),
    rights: { edit: true, contribute: true, actions: [] },
    comments: [],
    checklist: [],
    team: [],
    attachments: [],
    ...parts,
  }));

export const anEntry = (text: string, kind: ChecklistEntry['kind'] = 'tick'): ChecklistEntry => ({
  id: text,
  itemId: 'JOB-1',
  text,
  kind,
  order: 0,
  done: false,
  late: false,
});

export const aMessage = (id: string, changes: Partial<InboxMessage> = {}): InboxMessage => ({
  id,
  kind: 'forward',
  title: `Message ${id}`,
  body: 'Before lunch?',
  itemRef: { serviceId: 'jobs', itemId: 'JOB-1' },
  receivedAt: '2027-01-04T09:00:00.000Z',
  read: false,
  ...changes,
});

/** Serves the messages, newest first. A test adds to the array to have more arrive. */
export const stubInbox = (messages: InboxMessage[]) =>
  stubRoute(routes.listInbox, ({ query: { limit = 50 } }) => ({
    messages: messages.slice(0, limit),
    nextCursor: messages.length > limit ? 'more' : null,
    unread: messages.filter(({ read }) => !read).length,
  }));
