import {
  type DataItem,
  type FieldDef,
  type ServiceConfig,
  type ValueChanges,
  type Values,
  applyChanges,
} from '@pindocket/contract';
import type { NewItem } from '../../items/insertItems';
import { type Cell, isBlank, shown, withPlainLineEnds } from '../cells/text';
import { writeCell } from '../cells/writeCell';
import type { ReadableColumn } from '../survey';
import { type Row, filledCells } from '../tables/table';
import { LATITUDE, LONGITUDE, storedValue } from '../targets';
import type { Match } from './matchRows';

export interface RowRules {
  service: ServiceConfig;
  columns: readonly ReadableColumn[];
  /** How many columns the header has, the skipped ones included. */
  width: number;
  /** What a new item starts with. */
  initial: Values;
  clearBlanks?: boolean;
}

export type RowPlan = { line: number } & (
  | { outcome: 'refused'; reason: string }
  | { outcome: 'unchanged' }
  | { outcome: 'created'; changes: ValueChanges; result: NewItem; item?: undefined }
  | { outcome: 'changed'; changes: ValueChanges; result: NewItem; item: DataItem }
);

const TOTAL = /^(grand |sub-?)?totals?:?$/i;
const FEWEST_COLUMNS_TO_TELL_A_NOTE = 3;

function shapeFault(row: Row, width: number): string | undefined {
  if (row.cells.slice(width).some((cell) => cell !== '')) {
    return 'It has more cells than the header, so they may be under the wrong columns';
  }
  if (row.cells.length === 1 && width >= FEWEST_COLUMNS_TO_TELL_A_NOTE)
    return 'It is a note, not a row';
  return TOTAL.test(String(filledCells(row)[0])) ? 'It is a line of totals' : undefined;
}

/** Such a cell needs no reading, so an export comes back even where its lookup has been deleted. */
const isAsExported = (cell: Cell, item: DataItem, target: FieldDef) =>
  cell === withPlainLineEnds(writeCell(storedValue(item, target)));

function readChanges({ columns, clearBlanks }: RowRules, { row, item }: Match) {
  const changes: ValueChanges = {};
  const faults: string[] = [];
  for (const { index, name, target, read } of columns) {
    const cell = row.cells[index] ?? '';
    if (target.key === 'id' || (item && isAsExported(cell, item, target))) continue;
    const reading = isBlank(cell) ? { value: null } : read(cell);
    if ('fault' in reading) {
      faults.push(`${name} "${shown(cell)}": ${reading.fault}`);
      continue;
    }
    const staysAsItIs = reading.value === null && (!clearBlanks || target.key === 'status');
    const stored = (item && storedValue(item, target)) ?? null;
    if (!staysAsItIs && reading.value !== stored) changes[target.key] = reading.value;
  }
  return { changes, faults };
}

export function planRow(rules: RowRules, match: Match): RowPlan {
  const { row, item } = match;
  const { line } = row;
  const refuse = (reason: string): RowPlan => ({ line, outcome: 'refused', reason });
  const unfit = shapeFault(row, rules.width) ?? match.reason;
  if (unfit) return refuse(unfit);

  const { changes, faults } = readChanges(rules, match);
  if (faults.length > 0) return refuse(faults.join('; '));
  if (Object.keys(changes).length === 0) {
    return item
      ? { line, outcome: 'unchanged' }
      : refuse('Every column that fills a field is blank');
  }
  if (item?.closedAt) return refuse(`${item.id} is closed. Reopen it to change it`);

  const {
    status,
    [LATITUDE.key]: lat = item?.location?.lat,
    [LONGITUDE.key]: lng = item?.location?.lng,
    ...fieldChanges
  } = changes;
  const location = typeof lat === 'number' && typeof lng === 'number' ? { lat, lng } : undefined;
  if (!location && typeof (lat ?? lng) === 'number')
    return refuse('A position needs both Latitude and Longitude');

  const values = applyChanges(item?.values ?? rules.initial, fieldChanges);
  const missing = rules.service.fields.filter(
    ({ key, required }) => required && !(key in values) && (!item || key in changes),
  );
  if (missing.length > 0)
    return refuse(missing.map(({ label }) => `${label}: Required`).join('; '));

  const result = { values, location, status: status ? String(status) : item?.status };
  return item
    ? { line, outcome: 'changed', changes, result, item }
    : { line, outcome: 'created', changes, result };
}
