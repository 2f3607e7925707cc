import { basename } from 'node:path';
import {
  type ImportOptions,
  type ImportProgress,
  type ImportReport,
  importHindrance,
} from '@pindocket/contract';
import { InvalidArgumentError } from 'commander';
import type { Backend } from '../backend';
import { loadInstallation } from '../configuration/installation';
import { systemActor } from '../rights/actor';
import { shown } from '../transfer/cells/text';
import { importFile, previewImport } from '../transfer/importFile';
import { findFile } from './run';

const ROWS_A_LOGGED_LINE = 2000;

export function collectMapping(pair: string, map: ImportOptions['map']): ImportOptions['map'] {
  const split = pair.lastIndexOf('=');
  if (split < 1) throw new InvalidArgumentError('Write it as COLUMN=FIELD.');
  return { ...map, [pair.slice(0, split).trim()]: pair.slice(split + 1).trim() || null };
}

/** A terminal gets one line that counts up, and a log a new line now and then. */
function progressPrinter() {
  let logged = 0;
  return ({ done, total }: ImportProgress): void => {
    const text = `${done} of ${total} rows`;
    if (process.stderr.isTTY) {
      process.stderr.write(`\r${text}${done === total ? '\n' : ''}`);
    } else if (done === total || done - logged >= ROWS_A_LOGGED_LINE) {
      console.error(text);
      logged = done;
    }
  };
}

function showColumns({ encoding, sheet, headerLine, columns, key }: ImportReport): void {
  const filled = columns.flatMap(({ name, target }) => (target ? `${name} → ${target}` : []));
  const skipped = columns.flatMap(({ name, target }) => (target ? [] : name));
  console.log(
    `Read ${columns.length} columns from line ${headerLine} (${encoding ?? `sheet ${sheet}`}).`,
  );
  if (filled.length > 0) console.log(`Mapped: ${filled.join('; ')}`);
  if (skipped.length > 0) console.log(`Skipped: ${skipped.join('; ')}`);
  console.log(key ? `Key: ${key}` : 'No key: each row makes a new item.');
}

function showExamples({ examples }: ImportReport): void {
  for (const { line, outcome, changes } of examples) {
    const values = changes.map(({ field, to }) => `${field}=${shown(String(to ?? ''))}`);
    console.log(`Line ${line} would be ${outcome}: ${values.join('; ')}`);
  }
}

function adviceOn({ obstacle, questions }: ImportReport, options: ImportOptions): string {
  const advice = questions
    .filter(({ option }) => !options[option])
    .map(({ option, message, choices }) => {
      const flags = choices.map(({ value, label }) => `--${option} ${value} (${label})`);
      return `${message}. Add ${flags.join(' or ')}.`;
    });
  if (obstacle) advice.unshift(`${obstacle}. Add --map COLUMN=FIELD.`);
  return [...advice, 'Nothing was imported.'].join('\n');
}

export async function importRows(
  { stores }: Backend,
  serviceId: string,
  file: string,
  { dryRun, ...options }: ImportOptions & { dryRun?: boolean },
): Promise<void> {
  const actor = systemActor(await loadInstallation(stores));
  if (!actor.services.has(serviceId)) {
    throw new Error(
      `There is no service "${serviceId}". There are: ${[...actor.services.keys()].join(', ') || 'none'}`,
    );
  }
  const request = {
    serviceId,
    options,
    path: findFile(file),
    fileName: basename(file),
    onProgress: progressPrinter(),
  };
  const report = dryRun
    ? await previewImport({ stores, actor }, request)
    : await stores.transaction((transaction) =>
        importFile({ stores: transaction, actor }, request),
      );

  showColumns(report);
  if (importHindrance(report, options)) throw new Error(adviceOn(report, options));
  if (dryRun) showExamples(report);
  for (const { line, reason } of report.refusals) console.log(`Line ${line} refused: ${reason}`);
  const { created, changed, unchanged, refused } = report.counts;
  console.log(
    `${dryRun ? 'Dry run' : 'Done'}: ${created} created, ${changed} changed, ${unchanged} unchanged, ${refused} refused.`,
  );
  if (refused > 0) process.exitCode = created + changed + unchanged > 0 ? 2 : 1;
  if (!dryRun) await stores.items.tune();
}
