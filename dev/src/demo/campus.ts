import type { GeoPoint, LayoutPin } from '@pindocket/contract';

export const PLAN = { width: 1200, height: 1600, margin: 80, corridor: 160, pixelsPerMetre: 50 };

export interface Room {
  code: string;
  name: string;
  use: string;
  planId: string;
  level: string;
  box: { x: number; y: number; width: number; height: number };
  /** The middle of its doorway. */
  door: { x: number; y: number };
  /** Which way the room lies from the corridor, along the plan's x axis. */
  side: 1 | -1;
}

export interface Floor {
  id: string;
  name: string;
  rooms: Room[];
}

/** Sets rooms down both sides of one corridor. */
function floor(id: string, name: string, prefix: string, uses: Record<string, string>): Floor {
  const entries = Object.entries(uses);
  const width = (PLAN.width - PLAN.corridor) / 2 - PLAN.margin;
  const height = (PLAN.height - 3 * PLAN.margin) / (entries.length / 2);
  const rooms = entries.map(([roomName, use], index): Room => {
    const side = index % 2 ? 1 : -1;
    const wall = (PLAN.width + side * PLAN.corridor) / 2;
    const y = PLAN.margin + Math.floor(index / 2) * height;
    return {
      code: `${prefix}.${String(index + 1).padStart(2, '0')}`,
      name: roomName,
      use,
      planId: id,
      level: name,
      box: { x: side > 0 ? wall : PLAN.margin, y, width, height },
      door: { x: wall, y: y + height - 60 },
      side,
    };
  });
  return { id, name, rooms };
}

export const FLOORS = [
  floor('ground', 'Ground floor', 'A0', {
    'Main lobby': 'Circulation',
    Reception: 'Office',
    Café: 'Kitchen',
    'Lecture theatre': 'Teaching',
    'Ground washrooms': 'Washroom',
    Stores: 'Store',
    'Boiler room': 'Plant',
    'Switch room': 'Plant',
    Workshop: 'Laboratory',
    'Stair A': 'Circulation',
  }),
  floor('level-1', 'Level 1', 'A1', {
    Library: 'Teaching',
    'Seminar room 1': 'Teaching',
    'Seminar room 2': 'Teaching',
    'Level 1 kitchen': 'Kitchen',
    'Level 1 washrooms': 'Washroom',
    'Wet laboratory': 'Laboratory',
    'Server room': 'Plant',
    'Student services': 'Office',
    Archive: 'Store',
    'Stair B': 'Circulation',
  }),
  floor('level-2', 'Level 2', 'A2', {
    'Board room': 'Office',
    'Open office': 'Office',
    'Design studio': 'Teaching',
    'Level 2 kitchen': 'Kitchen',
    'Level 2 washrooms': 'Washroom',
    'Marine laboratory': 'Laboratory',
    'Estates office': 'Office',
    'Quiet room': 'Office',
    'Cleaners’ store': 'Store',
    'Stair C': 'Circulation',
  }),
  floor('roof', 'Roof plant', 'AR', {
    'Plant room 1': 'Plant',
    'Plant room 2': 'Plant',
    'Plant room 3': 'Plant',
    'Chiller deck': 'Plant',
    'Lift motor room': 'Plant',
    'Tank room': 'Plant',
  }),
];

export const ROOMS = FLOORS.flatMap(({ rooms }) => rooms);

export function roomNamed(name: string): Room {
  const room = ROOMS.find((candidate) => candidate.name === name);
  if (!room) throw new Error(`The campus has no room "${name}"`);
  return room;
}

export const pinAt = ({ planId }: Room, { x, y }: Room['door']): LayoutPin => ({
  layoutId: planId,
  x: x / PLAN.width,
  y: y / PLAN.height,
});

export const pinIn = (room: Room, across = 0.5, down = 0.62): LayoutPin =>
  pinAt(room, { x: room.box.x + room.box.width * across, y: room.box.y + room.box.height * down });

export const positionOf = ({ x, y }: LayoutPin): GeoPoint => ({
  lat: Number((50.3662 - y * 0.0003).toFixed(6)),
  lng: Number((-4.1337 + x * 0.00035).toFixed(6)),
});
