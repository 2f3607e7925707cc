// Plain JavaScript, because a worker thread gets no TypeScript loader.
import { Buffer } from 'node:buffer';
import { parentPort, workerData } from 'node:worker_threads';
import readWorkbook from 'read-excel-file/node';

/** A spreadsheet shows 15 digits. What it stores beyond them is noise from binary fractions. */
const SHOWN_DIGITS = 15;

function cellOf(value) {
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? String(value);
  if (typeof value !== 'number') return String(value ?? '').trim();
  return Number.isInteger(value) ? value : Number(value.toPrecision(SHOWN_DIGITS));
}

const { bytes, batchRows } = workerData;

// As JSON texts, the rows cross to the server's thread cheaply and wait there in little memory.
const batchesOf = (rows) =>
  Array.from({ length: Math.ceil(rows.length / batchRows) }, () =>
    JSON.stringify(rows.splice(0, batchRows).map((row) => row.map(cellOf))),
  );

const sheets = await readWorkbook(Buffer.from(bytes));
parentPort.postMessage(sheets.map(({ sheet, data }) => ({ sheet, batches: batchesOf(data) })));
