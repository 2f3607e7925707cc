import { type ImportOptions, importEventSchema, routes } from '@pindocket/contract';

export function importForm(content: string | Uint8Array, options: ImportOptions = {}) {
  const form = new FormData();
  form.set('options', JSON.stringify(options));
  form.set('file', new Blob([content]), 'register.csv');
  return form;
}

/** Import and export through the console's routes, as the given client. */
export const transferAs = (client) => ({
  preview: (id, content, options?) =>
    client.ok(routes.previewImport, { params: { id }, body: importForm(content, options) }),

  async import(id, content, options?, key?) {
    const body = importForm(content, options);
    const lines = String(await client.ok(routes.importItems, { params: { id }, body, key }));
    const events = lines
      .trim()
      .split('\n')
      .map((line) => importEventSchema.parse(JSON.parse(line)));
    const { report, problem } = events.at(-1);
    if (!report) throw new Error(problem?.message);
    return { ...report, progress: events.flatMap(({ progress }) => progress ?? []) };
  },

  export: async (id, query?) =>
    String(await client.ok(routes.exportItems, { params: { id }, query })),
});
