import { Problem } from '@pindocket/contract';
import readWorkbook, { type CellValue } from 'read-excel-file/node';
import type { Cell } from '../cells/text';
import type { Table } from './table';

/** A spreadsheet shows 15 digits. What it stores beyond them is noise from binary fractions. */
const SHOWN_DIGITS = 15;

function cellOf(value: CellValue | null): Cell {
  if (value instanceof Date)
    return (value.toJSON() as string | null)?.slice(0, 10) ?? String(value);
  if (typeof value !== 'number') return String(value ?? '').trim();
  return Number.isInteger(value) ? value : Number(value.toPrecision(SHOWN_DIGITS));
}

export async function workbookTables(bytes: Buffer, wanted?: string): Promise<Table[]> {
  const workbook = await readWorkbook(bytes).catch((error: Error) => {
    throw new Problem('invalid_file', { message: `The workbook cannot be read: ${error.message}` });
  });
  const sheets = workbook.map(({ sheet }) => sheet);
  const chosen = workbook.filter(({ sheet }) => !wanted || sheet.trim() === wanted);
  if (chosen.length === 0) {
    throw new Problem('invalid_file', {
      message: `The workbook has no sheet "${wanted}". It has: ${sheets.join(', ')}`,
    });
  }
  return chosen.map(({ sheet, data }) => ({
    source: { sheet, sheets },
    *batches(size) {
      for (let start = 0; start < data.length; start += size) {
        yield data
          .slice(start, start + size)
          .map((row, index) => ({ line: start + index + 1, cells: row.map(cellOf) }));
      }
    },
  }));
}
