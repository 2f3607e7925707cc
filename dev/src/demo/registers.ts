import { type LayoutPin, shiftDay } from '@pindocket/contract';
import type { NewItem } from '@pindocket/server/items/insertItems';
import { ROOMS, type Room, pinAt, pinIn, positionOf, roomNamed } from './campus';

/** The ID of the seeded item that has this tag or code. */
export type IdOf = (tag: string) => string;

export interface Equipment {
  tag: string;
  name: string;
  category: string;
  cost: number;
  room: Room;
  pin: LayoutPin;
}

const PLANT: [
  tag: string,
  name: string,
  category: string,
  room: string,
  cost: number,
  across?: number,
][] = [
  ['LIFT-1', 'Passenger lift', 'Lift', 'Lift motor room', 68_000],
  ['TNK-1', 'Cold water tank', 'Water', 'Tank room', 7400],
  ['DB-1', 'Main switchboard', 'Electrical', 'Switch room', 31_500],
  ['UPS-1', 'Server room UPS', 'Electrical', 'Server room', 12_900],
  ['PMP-1', 'Heating pump', 'Pump', 'Boiler room', 2150.5, 0.72],
  ['BLR-1', 'Boiler 1', 'Boiler', 'Boiler room', 24_800, 0.28],
  ['BLR-2', 'Boiler 2', 'Boiler', 'Boiler room', 24_800],
  ['CH-1', 'Chiller 1', 'Cooling', 'Chiller deck', 54_000],
  ['AHU-1', 'Air handler 1', 'Air handling', 'Plant room 1', 18_250],
  ['AHU-2', 'Air handler 2', 'Air handling', 'Plant room 2', 18_250],
  ['AHU-3', 'Air handler 3', 'Air handling', 'Plant room 3', 21_600],
];

function fittingsIn(room: Room): Equipment[] {
  const fitting = (
    prefix: string,
    kind: string,
    category: string,
    cost: number,
    pin: LayoutPin,
  ) => {
    const number = room.code.slice(1).replace('.', '');
    return { tag: `${prefix}-${number}`, name: `${kind} ${number}`, category, cost, room, pin };
  };
  const isWet = ['Kitchen', 'Washroom', 'Laboratory'].includes(room.use);
  const isOccupied = ['Office', 'Teaching', 'Laboratory'].includes(room.use);
  return [
    fitting('FD', 'Fire door', 'Fire door', 940, pinAt(room, room.door)),
    fitting('EL', 'Emergency light', 'Emergency lighting', 86.4, pinIn(room, 0.1, 0.3)),
    ...(isOccupied ? [fitting('FCU', 'Fan coil', 'Cooling', 1320, pinIn(room, 0.9, 0.3))] : []),
    ...(isWet ? [fitting('WH', 'Water heater', 'Water', 415, pinIn(room, 0.5, 0.92))] : []),
  ];
}

export const EQUIPMENT: Equipment[] = [
  ...ROOMS.flatMap(fittingsIn),
  ...PLANT.map(([tag, name, category, roomName, cost, across]) => {
    const room = roomNamed(roomName);
    return { tag, name, category, cost, room, pin: pinIn(room, across) };
  }),
];

const MAKERS = ['Norvent', 'Calder & Finch', 'Tamar Controls', 'Brightwell'] as const;
const makerAt = (index: number) => MAKERS[index % MAKERS.length] ?? MAKERS[0];

export const locations = (): NewItem[] =>
  ROOMS.toReversed().map((room) => ({
    values: {
      name: room.name,
      code: room.code,
      building: 'Block A',
      floor: room.level,
      use: room.use,
      area: Math.round((room.box.width * room.box.height) / 2500),
      ...(room.use === 'Plant' && { access: 'Sign the key out at Reception.' }),
    },
    location: positionOf(pinIn(room)),
    layoutPin: pinIn(room, 0.5 + room.side * 0.4, 0.9),
  }));

export const assets = (idOf: IdOf): NewItem[] =>
  EQUIPMENT.map(({ room, pin, ...values }, index) => ({
    values: {
      ...values,
      location: idOf(room.code),
      critical: values.cost > 10_000,
      manufacturer: makerAt(values.category.length),
      serial: `SN${204_117 + index * 373}`,
      installed: shiftDay('2016-04-11', (index * 97) % 2900),
    },
    status: values.tag === 'BLR-2' ? 'Out of service' : undefined,
    layoutPin: pin,
  }));

const PARTS = {
  'Tap washer, 19 mm': 0.35,
  'Flexible tap connector': 4.2,
  'Bottle trap, 40 mm': 7.85,
  'Isolating valve, 15 mm': 3.1,
  'Toilet fill valve': 12.5,
  'LED downlight, 9 W': 11.4,
  'LED panel, 600 mm': 28,
  'Emergency light battery': 14.75,
  'Circuit breaker, 16 A': 6.9,
  'Double socket': 5.6,
  'Overhead door closer': 64,
  'Intumescent seal, 2.1 m': 5.25,
  'Fire door sign': 1.8,
  'Pump seal kit': 48.5,
  'Condensate pump': 72,
  'Panel filter, G4': 8.3,
  'Bag filter, F7': 26.9,
  'Fan belt, SPZ 1250': 10.95,
};

export const parts = (): NewItem[] =>
  Object.entries(PARTS).map(([name, cost], index) => {
    const quantity = (index * 11 + 10) % 40;
    const bin = `Bay ${1 + Math.floor(index / 6)}, shelf ${1 + (index % 6)}`;
    return {
      values: { name, cost, quantity, bin, code: `00${4200 + index}`, supplier: makerAt(index) },
      status: quantity < 3 ? 'On order' : undefined,
    };
  });
