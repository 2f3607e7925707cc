import { type DataItem, type FieldDef, type FieldValue } from '@pindocket/contract';
import Papa from 'papaparse';
import { type Selection, listItems } from '../items/listItems';
import { openService } from '../rights/access';
import type { Work } from '../rights/actor';
import { writeCell } from './cells/writeCell';
import { BATCH_ROWS } from './tables/table';
import { storedValue, targetFinder, targetsOf } from './targets';

/** Without it, Excel reads UTF-8 as its own code page. */
const BYTE_ORDER_MARK = '\ufeff';

/** A lookup gives two columns: the ID, which an import reads, and the title, for people. */
function columnsFor(targets: readonly FieldDef[]) {
  const findTarget = targetFinder(targets);
  return targets.flatMap((target) => {
    const name = findTarget(target.label) === target ? target.label : target.key;
    const value = { name, of: (item: DataItem) => storedValue(item, target) };
    const title = {
      name: `${name} (title)`,
      of: (item: DataItem) => item.lookupTitles[target.key],
    };
    return target.type === 'lookup' && !findTarget(title.name) ? [value, title] : [value];
  });
}

/** The selected items as the pieces of a CSV file. A bad selection fails before the first piece. */
export async function exportItems(
  work: Work,
  serviceId: string,
  selection: Selection,
): Promise<AsyncGenerator<string>> {
  const columns = columnsFor(targetsOf(openService(work.actor, serviceId)));
  const pageAt = (cursor?: string) =>
    listItems(work, serviceId, { ...selection, cursor, limit: BATCH_ROWS });
  const lines = (rows: (FieldValue | undefined)[][]) =>
    `${Papa.unparse(
      rows.map((row) => row.map(writeCell)),
      { quotes: true },
    )}\r\n`;
  let page = await pageAt();

  return (async function* () {
    yield BYTE_ORDER_MARK + lines([columns.map(({ name }) => name)]);
    while (page.items.length > 0) {
      yield lines(page.items.map((item) => columns.map(({ of }) => of(item))));
      if (!page.nextCursor) return;
      page = await pageAt(page.nextCursor);
    }
  })();
}
