import { readFile, stat } from 'node:fs/promises';
import { setImmediate as letOthersRun } from 'node:timers/promises';
import { type ImportOptions, LIMITS, Problem } from '@pindocket/contract';
import { fileTypeFromBuffer } from 'file-type';
import { csvTables } from './csv';
import { type Row, type Table, filledCells } from './table';
import { workbookTables } from './workbook';

const HEADER_WITHIN_ROWS = 50;
/** What people pick by mistake. Many other formats are known by two letters that a header may start with. */
const OTHER_FORMATS = ['cfb', 'ods', 'numbers', 'docx', 'pdf', 'png', 'jpg', 'gz', 'xml'];

export interface HeadedTable extends Pick<Table, 'source'> {
  header: Row;
  firstRows: Row[];
  /** The rows below the header, without empty ones and repeats of the header. */
  body(): AsyncGenerator<Row[]>;
}

async function tablesIn(path: string, { sheet, encoding }: ImportOptions): Promise<Table[]> {
  if ((await stat(path)).size > LIMITS.importBytes) {
    throw new Problem('too_large', {
      message: `An import may hold at most ${LIMITS.importBytes / 2 ** 20} MB`,
    });
  }
  const bytes = await readFile(path);
  const format = (await fileTypeFromBuffer(bytes).catch(() => undefined))?.ext ?? '';
  if (['xlsx', 'xlsm', 'zip'].includes(format)) return workbookTables(bytes, sheet);
  if (!OTHER_FORMATS.includes(format)) return csvTables(bytes, encoding);
  throw new Problem('invalid_file', { message: 'Save this file as CSV or XLSX, with no password' });
}

/**
 * The header is the row that names the most fields, and among equals the first that is widest. Once
 * a full row has passed, one cell that happens to say "Status" does not make another the header.
 */
function findHeader(table: Table, isFieldName: (name: string) => boolean) {
  const rows = table.top.slice(0, HEADER_WITHIN_ROWS).flatMap((row) => {
    const names = filledCells(row).map(String);
    return names.length > 0
      ? { row, width: names.length, known: names.filter(isFieldName).length }
      : [];
  });
  const widths = rows.map(({ width }) => width).sort((a, b) => b - a);
  const firstFull = rows.findIndex(({ width }) => width === widths[0]);
  const [best] = rows
    .filter(({ known, width }, index) => index <= firstFull || known * 2 > width)
    .sort((a, b) => b.known - a.known || b.width - a.width);
  return best ? { table, ...best, usualWidth: widths[(widths.length - 1) >> 1] ?? 0 } : [];
}

async function* bodyOf(table: Table, header: Row): AsyncGenerator<Row[]> {
  const isData = (row: Row) =>
    row.line > header.line &&
    row.cells.some((cell) => cell !== '') &&
    header.cells.some((name, index) => name !== row.cells[index]);
  for (const batch of table.batches()) {
    const broken = batch.find((row) => row.hasBrokenQuote);
    if (broken) {
      throw new Problem('invalid_file', {
        message: `Line ${broken.line} opens a quote (") that does not close at the end of its cell`,
      });
    }
    const rows = batch.filter(isData);
    if (rows.length > 0) yield rows;
    await letOthersRun();
  }
}

/** Opens a file as the sheet, or at the delimiter, that gives the best header. */
export async function openTable(
  path: string,
  options: ImportOptions,
  isFieldName: (name: string) => boolean,
): Promise<HeadedTable> {
  const [best] = (await tablesIn(path, options))
    .flatMap((table) => findHeader(table, isFieldName))
    .sort((a, b) => b.known - a.known || b.usualWidth - a.usualWidth);
  if (!best) throw new Problem('invalid_file', { message: 'The file is empty' });
  const { table, row: header } = best;
  return {
    source: table.source,
    header,
    firstRows: table.top.filter(({ line }) => line > header.line),
    body: () => bodyOf(table, header),
  };
}
