// Plain JavaScript, because a worker thread gets no TypeScript loader.
import { Buffer } from 'node:buffer';
import { parentPort, workerData } from 'node:worker_threads';
import readWorkbook from 'read-excel-file/node';
import SSF from 'ssf';
import { marksIn } from './workbookMarks.js';

/** A spreadsheet shows 15 digits. What it stores beyond them is noise from binary fractions. */
const SHOWN_DIGITS = 15;

function cellOf(value) {
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? String(value);
  if (typeof value !== 'number') return String(value ?? '').trim();
  return Number.isInteger(value) ? value : Number(value.toPrecision(SHOWN_DIGITS));
}

const digitsIn = (text) => String(text).replace(/\D/g, '');

/** A number with the text that its format shows, such as 004210, unless that text rounds it. */
function formatted(value, format) {
  if (typeof value !== 'number') return value;
  try {
    const text = SSF.format(format, value).trim();
    const addsToIt = text !== String(value) && digitsIn(text).includes(digitsIn(value));
    return addsToIt && !text.includes('%') ? { text, value } : value;
  } catch {
    // SSF lacks some locales' formats, and the number itself is still good.
    return value;
  }
}

const { bytes, batchRows } = workerData;

// As JSON texts, the rows cross to the server's thread cheaply and wait there in little memory.
const batchesOf = (rows) =>
  Array.from({ length: Math.ceil(rows.length / batchRows) }, () =>
    JSON.stringify(rows.splice(0, batchRows)),
  );

const sheets = await readWorkbook(Buffer.from(bytes));
const eachMark = marksIn(bytes);
for (const { sheet, data } of sheets) {
  for (const row of data) row.forEach((value, column) => (row[column] = cellOf(value)));
  eachMark(sheet, (row, column, { error, format }) => {
    if (error) {
      // Rows and columns that hold only errors were cut off as empty.
      while (data.length <= row) data.push((data[0] ?? []).map(() => ''));
      while (data[row].length < column) data[row].push('');
      data[row][column] = { text: error };
    } else if (column < data[row]?.length) {
      data[row][column] = formatted(data[row][column], format);
    }
  });
}
parentPort.postMessage(sheets.map(({ sheet, data }) => ({ sheet, batches: batchesOf(data) })));
