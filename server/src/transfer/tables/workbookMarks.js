// read-excel-file gives an error as a blank, and a number without its format. This pass finds both.
import { posix } from 'node:path';
import { StringDecoder } from 'node:string_decoder';
import { unzipSync } from 'fflate';
import { Parser } from 'saxen';

const CHUNK_BYTES = 64 * 1024;

/** Calls `open[tag]` with each such tag's attributes, and `close[tag]` with its text. */
function walk(zip, path, open, close = {}) {
  const xml = unzipSync(zip, { filter: ({ name }) => name === path })[path];
  if (!xml) return;
  const local = (tag) => tag.slice(tag.indexOf(':') + 1);
  const parser = new Parser();
  let text = '';
  parser.on('openTag', (tag, attributes, decode) => {
    text = '';
    open[local(tag)]?.(attributes(), decode);
  });
  parser.on('text', (part) => (text += part));
  parser.on('closeTag', (tag) => close[local(tag)]?.(text));
  const decoder = new StringDecoder();
  for (let start = 0; start < xml.length; start += CHUNK_BYTES) {
    parser.write(decoder.write(xml.subarray(start, start + CHUNK_BYTES)));
  }
  parser.end();
}

function sheetPaths(zip) {
  const targets = new Map();
  walk(zip, 'xl/_rels/workbook.xml.rels', {
    Relationship: ({ Id, Target }) => targets.set(Id, posix.resolve('/xl', Target).slice(1)),
  });
  const paths = new Map();
  walk(zip, 'xl/workbook.xml', {
    sheet({ name, ...others }, decode) {
      const [, id] = Object.entries(others).find(([key]) => key.endsWith(':id')) ?? [];
      paths.set(decode(name), targets.get(id));
    },
  });
  return paths;
}

/** By a cell's style: its number format, as a code or as the number of a built-in one. */
function numberFormats(zip) {
  const codes = new Map();
  let formats = [];
  walk(zip, 'xl/styles.xml', {
    numFmt: ({ numFmtId, formatCode }, decode) => codes.set(numFmtId, decode(formatCode)),
    // The named styles, which come first, are `xf` tags too.
    cellXfs: () => (formats = []),
    xf: ({ numFmtId }) => formats.push(codes.get(numFmtId) ?? Number(numFmtId)),
  });
  return formats;
}

const columnOf = (address) =>
  [...address.replace(/\d+/, '')].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0) -
  1;

/** Gives a walk that calls `mark(row, column, {error} | {format})` for each such cell of a sheet. */
export function marksIn(zip) {
  const paths = sheetPaths(zip);
  const formats = numberFormats(zip);
  return (sheet, mark) => {
    let [row, column, cell] = [-1, -1, {}];
    const open = {
      row: ({ r }) => ([row, column] = [r ? r - 1 : row + 1, -1]),
      c({ r, t, s }) {
        column = r ? columnOf(r) : column + 1;
        cell = { type: t ?? 'n', format: formats[s] };
      },
    };
    walk(zip, paths.get(sheet), open, {
      f: (formula) => (cell.formula = `=${formula}`),
      v: (value) => (cell.value = value),
      c() {
        const { type, format, formula, value } = cell;
        if (type === 'e') mark(row, column, { error: value || '#N/A' });
        // A program that writes formulas leaves it to a spreadsheet to work them out.
        else if (type === 'n' && formula && !value) mark(row, column, { error: formula });
        else if (type === 'n' && format) mark(row, column, { format });
      },
    });
  };
}
