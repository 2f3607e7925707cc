import {
  type DataItem,
  type ServiceConfig,
  type TeamMember,
  isPeopleField,
} from '@pindocket/contract';
import type { Installation } from '../configuration/installation';

/** Those whom the item's people fields name, then its creator, then all who have worked on it. */
export function teamOf(
  installation: Installation,
  service: Pick<ServiceConfig, 'fields'>,
  item: DataItem,
  workers: readonly string[],
): TeamMember[] {
  const peopleKeys = service.fields.filter(isPeopleField).map(({ key }) => key);
  const userIds = [...peopleKeys.map((key) => item.values[key]), item.createdBy, ...workers];
  return [...new Set(userIds.filter((id) => typeof id === 'string'))].map((userId) => ({
    ...installation.person(userId),
    fields: peopleKeys.filter((key) => item.values[key] === userId),
    isCreator: item.createdBy === userId,
    hasWorked: workers.includes(userId),
  }));
}
