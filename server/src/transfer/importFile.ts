import {
  type ImportOptions,
  type ImportProgress,
  type ImportReport,
  Problem,
  importHindrance,
  initialValues,
} from '@pindocket/contract';
import { openService } from '../rights/access';
import type { Work } from '../rights/actor';
import { isMapped, keyColumnOf, mapColumns, obstacleIn } from './columns';
import { applyPlans, planLocked } from './rows/applyRows';
import { tagGuard } from './rows/guardTags';
import { rowMatcher } from './rows/matchRows';
import { type RowRules, planRow } from './rows/planRow';
import { tally } from './rows/tally';
import { survey } from './survey';
import { openTable } from './tables/openTable';
import { canBeKey, plainName, targetFinder, targetsOf } from './targets';

export interface ImportRequest {
  serviceId: string;
  path: string;
  /** Recorded in each item's history. */
  fileName?: string;
  options: ImportOptions;
  /** Called before the first row and after each batch. Throwing here abandons the import. */
  onProgress?: (progress: ImportProgress) => void;
}

async function prepare(work: Work, { serviceId, path, options, onProgress }: ImportRequest) {
  const service = openService(work.actor, serviceId);
  const targets = targetsOf(service);
  const findTarget = targetFinder(targets);
  const mappedNames = new Set(Object.keys(options.map ?? {}).map(plainName));
  const table = await openTable(
    path,
    options,
    (name) => !!findTarget(name) || mappedNames.has(plainName(name)),
  );
  const allColumns = mapColumns(service, findTarget, table, options.map);
  const mapped = allColumns.filter(isMapped);
  const { total, columns, questions } = await survey(work, table, mapped, options);
  const keyColumn = keyColumnOf(columns, findTarget, options.key);

  const rules: RowRules = {
    service,
    columns,
    width: allColumns.length,
    initial: initialValues(service.fields, work.actor),
    clearBlanks: options.clearBlanks,
  };
  const report: ImportReport = {
    ...table.source,
    headerLine: table.header.line,
    targets: targets.map((target) => ({
      key: target.key,
      label: target.label,
      canBeKey: canBeKey(target),
    })),
    columns: allColumns.map(({ name, sample, target }) => ({
      name,
      sample,
      target: target?.key ?? null,
    })),
    key: keyColumn?.target.key ?? null,
    questions,
    obstacle: obstacleIn(service, columns, keyColumn),
    counts: { created: 0, changed: 0, unchanged: 0, refused: 0 },
    examples: [],
    refusals: [],
  };

  async function* matchedBatches() {
    const match = await rowMatcher(work, service, keyColumn);
    let done = 0;
    onProgress?.({ done, total });
    for await (const rows of table.body()) {
      yield await match(rows);
      done += rows.length;
      onProgress?.({ done, total });
    }
  }
  return { rules, report, matchedBatches, guardTags: tagGuard(work, service) };
}

/** What an import would do. It writes nothing. */
export async function previewImport(work: Work, request: ImportRequest): Promise<ImportReport> {
  const { rules, report, matchedBatches, guardTags } = await prepare(work, request);
  if (importHindrance(report, request.options)) return report;
  for await (const matches of matchedBatches()) {
    const plans = await guardTags(matches.map((match) => planRow(rules, match)));
    for (const plan of plans) tally(report, rules, plan);
  }
  return report;
}

/**
 * Writes every acceptable row within the caller's transaction, or none if the report has a
 * hindrance. Follow it with `items.tune()`.
 */
export async function importFile(work: Work, request: ImportRequest): Promise<ImportReport> {
  // The lock keeps the fields as they are until the last row is in.
  const { version } = await work.stores.configuration.load('share');
  if (version !== work.actor.installation.version) {
    throw new Problem('version_conflict', {
      message: 'The configuration has just changed. Import again',
    });
  }
  const { rules, report, matchedBatches, guardTags } = await prepare(work, request);
  if (importHindrance(report, request.options)) return report;
  for await (const matches of matchedBatches()) {
    const plans = await guardTags(await planLocked(work, rules, matches));
    await applyPlans(work, rules.service, plans, request.fileName);
    for (const plan of plans) tally(report, rules, plan);
  }
  return report;
}
