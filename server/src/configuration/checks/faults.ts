import { Problem } from '@pindocket/contract';
import type { z } from 'zod';

/** Collects mistakes by their path in the configuration, such as `services.0.titleField`. */
export class Faults {
  constructor(
    private readonly path: PropertyKey[] = [],
    private readonly found: Record<string, string> = {},
  ) {}

  at(...path: PropertyKey[]): Faults {
    return new Faults([...this.path, ...path], this.found);
  }

  add(reason: string): void {
    this.found[this.path.join('.') || 'configuration'] ??= reason;
  }

  /** Reports each entry of a list that repeats an earlier one's property. */
  checkUnique<Entry>(entries: readonly Entry[], property: keyof Entry): void {
    const seen = new Set<unknown>();
    entries.forEach(({ [property]: value }, index) => {
      if (seen.has(value)) this.at(index, property).add(`"${String(value)}" is used twice`);
      seen.add(value);
    });
  }

  throwIfAny(): void {
    if (Object.keys(this.found).length > 0)
      throw Problem.inFields('invalid_configuration', this.found);
  }
}

/** Parses a configuration, or throws its mistakes by path. */
export function parseConfiguration<Parsed>(schema: z.ZodType<Parsed>, input: unknown): Parsed {
  const { data, error } = schema.safeParse(input);
  const faults = new Faults();
  for (const { path, message } of error?.issues ?? []) faults.at(...path).add(message);
  faults.throwIfAny();
  return data as Parsed;
}
