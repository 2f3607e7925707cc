import {
  type DataItem,
  type NotificationRule,
  isPeopleField,
  meetsConditions,
} from '@pindocket/contract';
import type { Installation } from '../configuration/installation';
import type { ItemService } from '../items/items.store';
import { teamOf } from '../items/team';
import type { Channel } from '../messaging/sendToUser';
import { mayRead } from '../rights/access';
import { type Actor, actorFor } from '../rights/actor';
import type { Happening } from './wording';

export interface ItemStep {
  before?: DataItem;
  after: DataItem;
}

export interface Notice {
  userId: string;
  happening: Happening;
  item: DataItem;
  urgent: Set<Channel>;
}

export const membersOf = ({ configuration }: Installation, roleId: string): string[] =>
  configuration.users.filter(({ roles }) => roles.includes(roleId)).map(({ id }) => id);

/** Nobody hears of their own doing, or of an item that they may not read. */
export function shouldHear(actor: Actor, userId: string, item: DataItem): boolean {
  const user = actor.installation.activeUser(userId);
  return !!user && userId !== actor.userId && mayRead(actorFor(actor.installation, user), item);
}

/** Who hears of one change to one item. Each person gets one notice, of what concerns them most. */
export function noticesOf(
  actor: Actor,
  service: ItemService,
  rules: readonly NotificationRule[],
  { before, after: item }: ItemStep,
): Notice[] {
  const notices = new Map<string, Notice>();
  function add(userIds: readonly string[], happening: Happening, urgent?: Channel) {
    for (const userId of userIds) {
      const notice = notices.get(userId) ?? { userId, happening, item, urgent: new Set() };
      if (urgent) notice.urgent.add(urgent);
      notices.set(userId, notice);
    }
  }

  const assignees = service.fields
    .filter((field) => isPeopleField(field) && item.values[field.key] !== before?.values[field.key])
    .flatMap(({ key }) => item.values[key]?.toString() ?? []);
  add(assignees, 'assigned');
  if (before && before.status !== item.status) {
    const owners = teamOf(actor.installation, service, item, []).map(({ userId }) => userId);
    add(owners, 'status');
  }
  for (const { on, when, roleId, urgent } of rules) {
    if (on === 'created' ? before : assignees.length === 0) continue;
    const hearers = (roleId ? membersOf(actor.installation, roleId) : assignees).filter((userId) =>
      meetsConditions(service, item, when, { userId, today: actor.today }),
    );
    add(hearers, on === 'created' ? 'created' : 'dispatched', urgent);
  }
  return [...notices.values()].filter(({ userId }) => shouldHear(actor, userId, item));
}
