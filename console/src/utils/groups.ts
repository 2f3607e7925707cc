import type { FieldDef } from '@pindocket/contract';

/** Fields by their group's name, in order of first appearance. */
export function inGroups(fields: readonly FieldDef[]): [name: string, fields: FieldDef[]][] {
  const nameOf = ({ group = 'Details' }: FieldDef) => group;
  return [...new Set(fields.map(nameOf))].map((name) => [
    name,
    fields.filter((field) => nameOf(field) === name),
  ]);
}
