import { Problem } from '@pindocket/contract';
import { detect } from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { withPlainLineEnds } from '../cells/text';
import { BATCH_ROWS, type Row, type Table } from './table';

const DELIMITERS = [',', ';', '\t', '|'];
const TOP_LENGTH = 64 * 1024;
const SAMPLE_REACH = 4096;

/**
 * chardet is slow and learns nothing from ASCII, so it gets the part around the first other byte.
 * It is sure of UTF-8 only from the fourth accent on, so it gets that part four times.
 */
function sampleOf(bytes: Buffer): Buffer {
  const first = bytes.toString('latin1').search(/[\x80-\xff]/);
  const lineEnd = bytes.indexOf('\n', first + SAMPLE_REACH) + 1 || bytes.length;
  const part = bytes.subarray(
    Math.max(first - SAMPLE_REACH, 0),
    Math.min(lineEnd, first + 4 * SAMPLE_REACH),
  );
  return Buffer.concat([part, part, part, part]);
}

function* parse(text: string, delimiter: string): Generator<Row[]> {
  let nextLine = 1;
  for (let rest = text; rest !== '';) {
    const { data, errors, meta } = Papa.parse<string[]>(rest, {
      delimiter,
      newline: '\n',
      preview: BATCH_ROWS,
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
  return DELIMITERS.map((delimiter) => {
    // At the wrong delimiter a quoted cell runs on to the end of the text, so it is tried on a part.
    const [top = []] = parse(text.slice(0, TOP_LENGTH), delimiter);
    return { source: { encoding }, top, batches: () => parse(text, delimiter) };
  });
}
