import { type ConfigurationChange, dayIn, shiftDay, userSchema } from '@pindocket/contract';
import { starter } from '@pindocket/server/configuration/starter';

export const DEMO_DOMAIN = 'harbour';

const TIME_ZONE = 'Europe/London';

const USERS = [
  { id: 'tech', name: 'Tess Okafor', roles: ['technician'] },
  { id: 'inspector', name: 'Ivan Petrov', roles: ['inspector'] },
  { id: 'requester', name: 'Rosa Lindqvist', roles: ['requester'] },
  { id: 'viewer', name: 'Victor Hale', roles: ['viewer'] },
  { id: 'newcomer', name: 'Nina Castell', roles: [] },
  { id: 'admin', name: 'Amira Haddad', roles: ['supervisor'], admin: true },
  { id: 'duty', name: 'Dan Whitlock', roles: ['duty'] },
  { id: 'mate', name: 'Marco Silva', roles: ['technician'] },
];

/** The starter with people added, and its fire door round due again in a month. */
export const demoConfiguration = (): ConfigurationChange => ({
  ...starter,
  name: 'Harbour Campus',
  timeZone: TIME_ZONE,
  users: USERS.map((user, index) =>
    userSchema.parse({
      ...user,
      email: `${user.id}@${DEMO_DOMAIN}.example`,
      phone: `+44770090010${index}`,
    }),
  ),
  schedules: starter.schedules?.map((schedule) => ({
    ...schedule,
    enabled: true,
    startsOn: shiftDay(dayIn(TIME_ZONE), 30),
    job: { ...schedule.job, values: { ...schedule.job.values, assignee: 'inspector' } },
  })),
});
