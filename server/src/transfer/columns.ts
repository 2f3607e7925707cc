import {
  type FieldDef,
  type ImportOptions,
  Problem,
  type ServiceConfig,
} from '@pindocket/contract';
import { sequencesIn } from '../items/itemIds';
import { isBlank, shown } from './cells/text';
import type { HeadedTable } from './tables/openTable';
import type { Row } from './tables/table';
import { type FindTarget, LATITUDE, LONGITUDE, canBeKey, plainName } from './targets';

const MAX_COLUMNS = 1000;

export interface Column {
  index: number;
  name: string;
  sample: string;
  /** Absent where the column is skipped. */
  target?: FieldDef;
}
export type MappedColumn = Required<Column>;

export const isMapped = (column: Column): column is MappedColumn => !!column.target;

const refuse = (message: string) => new Problem('invalid_request', { message });

function namedColumns(header: Row, firstRows: readonly Row[]): Column[] {
  const width = header.cells.findLastIndex((cell) => cell !== '') + 1;
  if (width > MAX_COLUMNS)
    throw new Problem('too_large', {
      message: `An import may hold at most ${MAX_COLUMNS} columns`,
    });
  const names = header.cells.slice(0, width).map(shown);
  return names.map((name, index) => ({
    index,
    name: name && names.indexOf(name) === index ? name : `${name} (column ${index + 1})`.trim(),
    sample: shown(
      firstRows.map(({ cells }) => cells[index] ?? '').find((cell) => !isBlank(cell)) ?? '',
    ),
  }));
}

const columnNamed = <Named extends Column>(columns: readonly Named[], wanted: string) =>
  columns.find(({ name }) => name === shown(wanted)) ??
  columns.find(({ name }) => plainName(name) === plainName(wanted));

/** Gives each column the field that the options name, or else the one that its own name does. */
export function mapColumns(
  service: ServiceConfig,
  findTarget: FindTarget,
  { header, firstRows }: HeadedTable,
  map: ImportOptions['map'] = {},
): Column[] {
  const columns = namedColumns(header, firstRows);
  const isTaken = (target: FieldDef) => columns.some((column) => column.target === target);
  const undecided = new Set(columns);

  for (const [name, fieldName] of Object.entries(map)) {
    const column = columnNamed(columns, name);
    if (!column) {
      throw refuse(
        `The file has no column "${shown(name)}". It has: ${columns.map((each) => each.name).join('; ')}`,
      );
    }
    undecided.delete(column);
    if (fieldName === null) continue;
    const target = findTarget(fieldName);
    if (!target) {
      throw refuse(
        `${service.name} has no field "${fieldName}". It has: ${service.fields.map(({ key }) => key).join(', ')}`,
      );
    }
    if (isTaken(target)) throw refuse(`Two columns cannot both fill ${target.label}`);
    column.target = target;
  }

  for (const column of undecided) {
    const target = findTarget(String(header.cells[column.index]));
    // Another system's ID column says nothing about the items here.
    const isForeignId =
      target?.key === 'id' && sequencesIn(service, [column.sample.toUpperCase()]).length === 0;
    if (target && !isTaken(target) && !isForeignId) column.target = target;
  }
  return columns;
}

/** The column by which rows find their items. It is named by its field or by its own name. */
export function keyColumnOf<Mapped extends MappedColumn>(
  columns: readonly Mapped[],
  findTarget: FindTarget,
  key?: string,
): Mapped | undefined {
  if (!key) return columns.find(({ target }) => target.key === 'id');
  const column =
    columns.find(({ target }) => target === findTarget(key)) ?? columnNamed(columns, key);
  if (!column) throw refuse(`The key "${key}" must be a field that one of the columns fills`);
  if (!canBeKey(column.target)) throw refuse('The key must be the ID, a text or a number field');
  return column;
}

/** Why these columns can import no row at all, if so. */
export function obstacleIn(
  service: ServiceConfig,
  columns: readonly MappedColumn[],
  key?: MappedColumn,
): string | undefined {
  const has = (field: FieldDef) => columns.some(({ target }) => target === field);
  if (columns.length === 0) return `No column matches a field of ${service.name}`;
  if (has(LATITUDE) !== has(LONGITUDE)) return 'A position needs both Latitude and Longitude';
  const missing = service.fields.find(
    (field) => field.required && field.initial === undefined && !has(field),
  );
  return missing && !key ? `No column fills ${missing.label}, which every item needs` : undefined;
}
