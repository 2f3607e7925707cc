import { problemSchema } from '../errors';
import * as z from '../zod';
import { changeSchema } from './history';
import { nameSchema } from './primitives';

export const DATE_ORDERS = ['dmy', 'mdy', 'ymd'] as const;
export const DECIMAL_MARKS = ['point', 'comma'] as const;

export const importOptionsSchema = z.strictObject({
  /** A field's key or label by column name, where `null` skips the column. Others match by name. */
  map: z.record(z.string(), nameSchema.nullable()).optional(),
  /** The field by which a row finds the item to update. An exported file's ID serves by default. */
  key: nameSchema.optional(),
  clearBlanks: z.boolean().optional(),
  /** For a column whose own values leave the order in doubt. */
  dates: z.enum(DATE_ORDERS).optional(),
  /** For a column whose own values leave the mark in doubt. */
  decimal: z.enum(DECIMAL_MARKS).optional(),
  sheet: nameSchema.optional(),
  encoding: nameSchema.optional(),
});
export type ImportOptions = z.infer<typeof importOptionsSchema>;

const importQuestionSchema = z.object({
  option: z.enum(['dates', 'decimal']),
  message: z.string(),
  choices: z.array(z.object({ value: z.string(), label: z.string() })),
});
export type ImportQuestion = z.infer<typeof importQuestionSchema>;

export const importReportSchema = z.object({
  /** Of a CSV file. */
  encoding: z.string().optional(),
  /** Of a workbook: the sheet that was read, and all that it has. */
  sheet: z.string().optional(),
  sheets: z.array(z.string()).optional(),
  headerLine: z.int(),
  /** What a column can fill. */
  targets: z.array(z.object({ key: z.string(), label: z.string(), canBeKey: z.boolean() })),
  columns: z.array(
    z.object({ name: z.string(), sample: z.string(), target: z.string().nullable() }),
  ),
  key: z.string().nullable(),
  /** Doubts about the file. Each stops the import until its option is given. */
  questions: z.array(importQuestionSchema),
  /** Why no row can be imported with these columns. */
  obstacle: z.string().optional(),
  counts: z.object({ created: z.int(), changed: z.int(), unchanged: z.int(), refused: z.int() }),
  /** The first rows of each kind. */
  examples: z.array(
    z.object({
      line: z.int(),
      outcome: z.enum(['created', 'changed']),
      title: z.string(),
      changes: z.array(changeSchema),
    }),
  ),
  refusals: z.array(z.object({ line: z.int(), reason: z.string() })),
});
export type ImportReport = z.infer<typeof importReportSchema>;

/** One line of an import's answer. */
export const importEventSchema = z.object({
  progress: z.object({ done: z.int(), total: z.int() }).optional(),
  report: importReportSchema.optional(),
  problem: problemSchema.optional(),
});
export type ImportEvent = z.infer<typeof importEventSchema>;
export type ImportProgress = NonNullable<ImportEvent['progress']>;

/** Why the import cannot start with these options, if so. */
export const importHindrance = (report: ImportReport, options: ImportOptions): string | undefined =>
  report.obstacle ?? report.questions.find(({ option }) => !options[option])?.message;
