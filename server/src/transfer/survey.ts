import { type ImportOptions, type ImportQuestion, LIMITS, Problem } from '@pindocket/contract';
import type { Work } from '../rights/actor';
import { notationFor } from './cells/notations';
import { type Reader, lookupReader, notationReader, plainReader } from './cells/readers';
import { isBlank, textOf } from './cells/text';
import type { MappedColumn } from './columns';
import { resolverFor } from './lookups';
import type { HeadedTable } from './tables/openTable';

export interface ReadableColumn extends MappedColumn {
  read: Reader;
}

/** A first pass over the file, for all that must be known of a column before any of it is read. */
export async function survey(
  work: Work,
  table: HeadedTable,
  mapped: readonly MappedColumn[],
  options: ImportOptions,
) {
  const studies = mapped.map((column) => ({
    column,
    notation: notationFor(column.target, options),
    texts: column.target.type === 'lookup' ? new Set<string>() : undefined,
  }));

  let total = 0;
  for await (const rows of table.body()) {
    total += rows.length;
    if (total > LIMITS.importRows) {
      throw new Problem('too_large', {
        message: `An import may hold at most ${LIMITS.importRows.toLocaleString('en')} rows`,
      });
    }
    for (const { column, notation, texts } of studies) {
      for (const { cells, line } of notation || texts ? rows : []) {
        const cell = cells[column.index] ?? '';
        if (isBlank(cell)) continue;
        notation?.observe(cell, line);
        texts?.add(textOf(cell));
      }
    }
  }

  const columns: ReadableColumn[] = [];
  const questions: ImportQuestion[] = [];
  for (const { column, notation, texts } of studies) {
    if (notation) {
      const { read, question } = notation.settle(column.name);
      if (question) questions.push(question);
      columns.push({ ...column, read: notationReader(column.target, read) });
    } else {
      const resolve = texts && (await resolverFor(work, column.target, texts));
      columns.push({
        ...column,
        read: resolve ? lookupReader(resolve) : plainReader(column.target),
      });
    }
  }
  return { total, columns, questions };
}
