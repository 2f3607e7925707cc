import {
  DATE_ORDERS,
  DECIMAL_MARKS,
  type FieldDef,
  type FieldValue,
  type ImportOptions,
  type ImportQuestion,
} from '@pindocket/contract';
import { isCoordinate } from '../targets';
import { readAmount } from './amounts';
import { readDay } from './days';
import { type Cell, shown } from './text';

interface Notation<Way extends string> {
  option: ImportQuestion['option'];
  ways: readonly [Way, ...Way[]];
  names: Record<Way, string>;
  read(cell: Cell, way: Way): FieldValue | null;
}

/** Learns from all of a column's cells in which one way the column is written. */
export interface ColumnNotation {
  observe(cell: Cell, line: number): void;
  settle(columnName: string): {
    read: (cell: Cell) => FieldValue | null;
    question?: ImportQuestion;
  };
}

const DAYS = {
  option: 'dates',
  ways: DATE_ORDERS,
  names: { dmy: 'Day first', mdy: 'Month first', ymd: 'Year first' },
  read: readDay,
} as const;

const AMOUNTS = {
  option: 'decimal',
  ways: DECIMAL_MARKS,
  names: { point: 'Decimal point', comma: 'Decimal comma' },
  read: readAmount,
} as const;

function learn<Way extends string>(notation: Notation<Way>, answer?: Way): ColumnNotation {
  const { option, ways, names } = notation;
  // Cells that the ways read alike or apart in the same pattern prove the same, so one of each is kept.
  const witnesses = new Map<string, { where: string; readings: (FieldValue | null)[] }>();

  return {
    observe(cell, line) {
      const readings = ways.map((way) => notation.read(cell, way));
      const pattern = readings
        .map((value) => (value === null ? '-' : readings.indexOf(value)))
        .join('');
      if (!/\d/.test(pattern) || witnesses.has(pattern)) return;
      witnesses.set(pattern, { where: `"${shown(cell)}" on line ${line}`, readings });
    },

    settle(columnName) {
      const seen = [...witnesses.values()].map(({ where, readings }) => ({
        where,
        as: (way: Way) => readings[ways.indexOf(way)] ?? null,
      }));
      const fitting = ways.filter((way) => seen.every(({ as }) => as(way) !== null));
      const doubtful = seen.find(({ as }) => new Set(fitting.map(as)).size > 1);
      const reader = (way: Way) => (cell: Cell) => notation.read(cell, way);
      if (fitting[0] && !doubtful) return { read: reader(fitting[0]) };

      const cases = (doubtful ? fitting : ways).flatMap((way) => {
        const witness =
          doubtful ??
          seen.find(({ as }) => ways.every((other) => (as(other) !== null) === (other === way)));
        return witness ? { way, ...witness } : [];
      });
      const message = doubtful
        ? `In ${columnName}, ${doubtful.where} can be read in more than one way`
        : `${columnName} is written in more than one way: ${cases.map(({ where }) => where).join(' and ')}`;
      const choices = cases.map(({ way, as }) => ({
        value: way,
        label: `${names[way]}: ${String(as(way))}`,
      }));
      return { read: reader(answer ?? ways[0]), question: { option, message, choices } };
    },
  };
}

export function notationFor(target: FieldDef, options: ImportOptions): ColumnNotation | undefined {
  if (target.type === 'date') return learn(DAYS, options.dates);
  return target.type === 'number' && !isCoordinate(target)
    ? learn(AMOUNTS, options.decimal)
    : undefined;
}
