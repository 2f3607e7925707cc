import type { ImportReport } from '@pindocket/contract';
import type { Cell } from '../cells/text';

/** Rows are handled this many at a time, so that phones' requests get their turn in between. */
export const BATCH_ROWS = 500;

export interface Row {
  /** Where it starts in a CSV file, or its number in a sheet. */
  line: number;
  /** Without their outer spaces. */
  cells: Cell[];
  /** A quote opens in it and does not close where a cell ends, so it may have swallowed other rows. */
  hasBrokenQuote?: boolean;
}

/** One way to see a file as rows: a sheet of a workbook, or a text split at one delimiter. */
export interface Table {
  source: Pick<ImportReport, 'encoding' | 'sheet' | 'sheets'>;
  /** The first rows, among which the header is. */
  top: Row[];
  batches(): Generator<Row[]>;
}

export const filledCells = ({ cells }: Row): Cell[] => cells.filter((cell) => cell !== '');
