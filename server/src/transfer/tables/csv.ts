import { Problem } from '@pindocket/contract';
import { detect } from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { withPlainLineEnds } from '../cells/text';
import type { Row, Table } from './table';

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_REACH = 16 * 1024;

/** Detection is slow and ASCII tells it nothing, so it gets the part around the first other byte. */
function sampleOf(bytes: Buffer): Buffer {
  const first = bytes.toString('latin1').search(/[\x80-\xff]/);
  return bytes.subarray(Math.max(first - SAMPLE_REACH, 0), first + SAMPLE_REACH);
}

function* parse(text: string, delimiter: string, size: number): Generator<Row[]> {
  let nextLine = 1;
  for (let rest = text; rest !== '';) {
    const { data, errors, meta } = Papa.parse<string[]>(rest, {
      delimiter,
      newline: '\n',
      preview: size,
      fastMode: false,
    });
    yield data.map((cells, index) => {
      const line = nextLine;
      nextLine += cells.join('').split('\n').length;
      const hasBrokenQuote = errors.some(({ row }) => row === index);
      return { line, cells: cells.map((cell) => cell.trim()), hasBrokenQuote };
    });
    rest = meta.truncated ? rest.slice(meta.cursor) : '';
  }
}

export function csvTables(bytes: Buffer, encoding = String(detect(sampleOf(bytes)))): Table[] {
  if (!iconv.encodingExists(encoding)) {
    throw new Problem('invalid_file', {
      message: `The encoding "${String(encoding)}" cannot be read. Save the file as CSV UTF-8`,
    });
  }
  const text = withPlainLineEnds(iconv.decode(bytes, encoding));
  return DELIMITERS.map((delimiter) => ({
    source: { encoding },
    batches: (size) => parse(text, delimiter, size),
  }));
}
