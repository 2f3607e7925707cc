export interface Table<Row> {
  get(key: string): Row | undefined;
  rows(): Row[];
  set(key: string, row: Row): void;
  removeWhere(isGone: (row: Row) => boolean): Row[];
}

export type OpenTable = <Row>(name: string) => Table<Row>;

export type MemoryData = Map<string, Map<string, unknown>>;

/** Tables over the data, each write of which leaves the way to undo it with `onWrite`. */
export const tablesOver =
  (data: MemoryData, onWrite: (undo: () => void) => void): OpenTable =>
  <Row>(name: string): Table<Row> => {
    const table = (data.get(name) ?? new Map()) as Map<string, Row>;
    data.set(name, table);
    const rememberRow = (key: string) => {
      const row = table.get(key);
      onWrite(() => (row === undefined ? table.delete(key) : table.set(key, row)));
    };
    return {
      get: (key) => table.get(key),
      rows: () => [...table.values()],
      set(key, row) {
        rememberRow(key);
        table.set(key, structuredClone(row));
      },
      removeWhere: (isGone) =>
        [...table]
          .filter(([, row]) => isGone(row))
          .map(([key, row]) => {
            rememberRow(key);
            table.delete(key);
            return row;
          }),
    };
  };
