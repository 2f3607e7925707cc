import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { Problem } from '@pindocket/contract';
import { type Cell, SheetCell } from '../cells/text';
import { BATCH_ROWS, type Row, type Table } from './table';

const MOST_HEAP_MB = 512;

interface PackedSheet {
  sheet: string;
  batches: string[];
}

/** Unpacking a large workbook takes seconds, which on this thread would stall every phone. */
async function unpack(bytes: Buffer): Promise<PackedSheet[]> {
  const worker = new Worker(new URL('workbookWorker.js', import.meta.url), {
    workerData: { bytes, batchRows: BATCH_ROWS },
    resourceLimits: { maxOldGenerationSizeMb: MOST_HEAP_MB },
    execArgv: [],
  });
  const [sheets] = (await once(worker, 'message').catch(
    ({ code, message }: NodeJS.ErrnoException) => {
      throw code === 'ERR_WORKER_OUT_OF_MEMORY'
        ? new Problem('too_large', { message: 'The workbook is too large. Save the sheet as CSV' })
        : new Problem('invalid_file', { message: `The workbook cannot be read: ${message}` });
    },
  )) as [PackedSheet[]];
  return sheets;
}

const revived = (cell: Cell): Cell =>
  typeof cell === 'object' ? new SheetCell(cell.text, cell.value) : cell;

function* rowsOf({ batches }: PackedSheet): Generator<Row[]> {
  let line = 0;
  for (const batch of batches) {
    yield (JSON.parse(batch) as Cell[][]).map((cells) => ({
      line: ++line,
      cells: cells.map(revived),
    }));
  }
}

export async function workbookTables(bytes: Buffer, wanted?: string): Promise<Table[]> {
  const workbook = await unpack(bytes);
  const sheets = workbook.map(({ sheet }) => sheet);
  const chosen = workbook.filter(({ sheet }) => !wanted || sheet.trim() === wanted);
  if (chosen.length === 0) {
    throw new Problem('invalid_file', {
      message: `The workbook has no sheet "${wanted}". It has: ${sheets.join(', ')}`,
    });
  }
  return chosen.map((packed) => {
    const [top = []] = rowsOf(packed);
    return { source: { sheet: packed.sheet, sheets }, top, batches: () => rowsOf(packed) };
  });
}
