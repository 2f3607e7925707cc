import { type Values, shiftDay } from '@pindocket/contract';
import type { NewItem } from '@pindocket/server/items/insertItems';
import { roomNamed } from './campus';
import { EQUIPMENT, type IdOf } from './registers';

type Job = [
  summary: string,
  tag: string,
  status: string,
  priority: number,
  dueIn: number,
  assignee?: string,
];

const TRADES: Record<string, string> = {
  'Fire door': 'Fire safety',
  'Emergency lighting': 'Electrical',
  Electrical: 'Electrical',
  Water: 'Plumbing',
};

const ROUTINE: Record<string, string> = {
  Cooling: 'Clean filter and drain',
  Water: 'Descale and check temperature',
};

/** Oldest first, so the last row heads the list. */
const CURRENT: Job[] = [
  ['Replace lobby emergency light', 'EL-001', 'Completed', 2, -2, 'tech'],
  ['Annual chiller service', 'CH-1', 'Open', 2, 21, 'mate'],
  ['Thermal survey of the switchboard', 'DB-1', 'Open', 1, 14],
  ['Boiler locks out on ignition', 'BLR-2', 'In progress', 4, 0, 'mate'],
  ['Heating pump weeps at the seal', 'PMP-1', 'Open', 3, -3, 'tech'],
  ['Lift doors slow to close', 'LIFT-1', 'On hold', 3, 9, 'mate'],
  ['UPS reports a weak battery', 'UPS-1', 'Open', 4, 2],
  ['Library is too warm', 'FCU-101', 'Open', 2, -1, 'tech'],
  ['Change the bag filters', 'AHU-1', 'Open', 1, 6, 'tech'],
  ['Fire door does not latch', 'FD-110', 'On hold', 4, 5, 'tech'],
  ['Leak under kitchen sink', 'WH-204', 'Open', 3, 1, 'tech'],
  ['Belt squeal on supply fan', 'AHU-3', 'In progress', 3, 0, 'tech'],
  ['No hot water in the café', 'WH-003', 'Open', 4, 0, 'tech'],
];

const DESCRIPTIONS: Record<string, string> = {
  'AHU-3': 'Loud at start-up. It can be heard in the board room.',
  'BLR-2': 'Boiler 1 is carrying the load.',
  'FD-110': 'It stops 20 mm short of the frame.',
  'PMP-1': 'About a cupful a day.',
  'UPS-1': 'The weekly self-test failed twice.',
};

function jobOn(tag: string, idOf: IdOf, status: string, values: Values): NewItem {
  const equipment = EQUIPMENT.find((candidate) => candidate.tag === tag);
  if (!equipment) throw new Error(`The campus has no asset "${tag}"`);
  const closing = status === 'Completed' && values.due && { completedOn: values.due };
  return {
    status,
    values: { ...values, ...closing, asset: idOf(tag), location: idOf(equipment.room.code) },
    layoutPin: equipment.pin,
  };
}

export function workOrders(idOf: IdOf, today: string): NewItem[] {
  const past = EQUIPMENT.filter(({ category }) => ROUTINE[category]).map(
    ({ category, tag }, index): Job => [
      `${ROUTINE[category]}, ${tag}`,
      tag,
      'Completed',
      1 + (index % 3),
      index * 2 - 75,
      index % 2 ? 'tech' : 'mate',
    ],
  );
  return [...past, ...CURRENT].map(([summary, tag, status, priority, dueIn, assignee]) => {
    const category = EQUIPMENT.find((equipment) => equipment.tag === tag)?.category;
    const trade = TRADES[category ?? ''] ?? 'Mechanical';
    const description = DESCRIPTIONS[tag];
    return jobOn(tag, idOf, status, {
      summary,
      priority,
      trade,
      costCentre: trade,
      due: shiftDay(today, dueIn),
      ...(description && { description }),
      ...(assignee && { assignee }),
    });
  });
}

/** The ground floor's doors were checked last week. Level 1 is today's round. */
export function inspections(idOf: IdOf, today: string): NewItem[] {
  const round = (tags: RegExp, status: string, dueIn: number) =>
    EQUIPMENT.filter(({ tag }) => tags.test(tag)).map(({ tag, name, category }) =>
      jobOn(tag, idOf, status, {
        summary: `Check ${name}`,
        type: category,
        due: shiftDay(today, dueIn),
        assignee: 'inspector',
      }),
    );
  return [
    ...round(/^FD-0/, 'Completed', -7),
    ...round(/^(EL-2|BLR)/, 'Open', 5),
    ...round(/^FD-1/, 'Open', 0),
  ];
}

const REQUESTS: Record<string, [summary: string, room: string, status: string][]> = {
  duty: [
    ['Ceiling tile is stained', 'Archive', 'Open'],
    ['Hand dryer is dead', 'Ground washrooms', 'In progress'],
  ],
  requester: [
    ['Blind is stuck halfway', 'Seminar room 1', 'Completed'],
    ['Light flickers over the desks', 'Open office', 'In progress'],
    ['Tap drips', 'Wet laboratory', 'Open'],
    ['Door handle is loose', 'Design studio', 'Open'],
  ],
};

export const requests = (idOf: IdOf, reporter: string): NewItem[] =>
  (REQUESTS[reporter] ?? []).map(([summary, room, status]) => ({
    status,
    values: {
      summary,
      urgency: 'Routine',
      location: idOf(roomNamed(room).code),
      ...(status !== 'Open' && { assignee: 'mate' }),
    },
  }));
