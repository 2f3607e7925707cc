import { upperFirst } from '@mantine/hooks';

type Node = Partial<Record<string, unknown>> | undefined;

const WORDS: Record<string, string> = {
  id: 'ID',
  idPrefix: 'ID prefix',
  qrRoutes: 'QR routes',
  presetFilters: 'Presets',
  filterTemplate: 'Conditions',
  when: 'Conditions',
  users: 'People',
  email: 'E-mail',
  basemap: 'Map',
  tileUrl: 'Tile address',
};

const inWords = (key: string) =>
  WORDS[key] ??
  upperFirst(key.replace(/Id$/, '').replace(/[A-Z]/g, (capital) => ` ${capital.toLowerCase()}`));

/** Turns `services.0.fields.2` into "Services › Work orders › Fields › Priority". */
export function describePath(configuration: object, path: string): string {
  let node = configuration as Node;
  const steps = path.split('.').map((step) => {
    const list = Array.isArray(node) ? (node as Node[]) : undefined;
    node = node?.[step] ?? list?.find((entry) => entry?.id === step);
    if (!list) return inWords(step);
    const name = node?.name ?? node?.label ?? node?.pattern;
    if (typeof name === 'string' && name) return name;
    return /^\d+$/.test(step) ? `No. ${Number(step) + 1}` : step;
  });
  return steps.join(' › ');
}
