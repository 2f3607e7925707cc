import { Paper, Table, type TableThProps, VisuallyHidden } from '@mantine/core';
import type { ReactNode } from 'react';

export interface Column<Row> extends Pick<TableThProps, 'w' | 'miw' | 'ta' | 'aria-sort'> {
  /** A column of buttons has none. */
  heading?: ReactNode;
  cell: (row: Row) => ReactNode;
}

interface Props<Row> {
  label: string;
  rows: readonly Row[];
  columns: Column<Row>[];
  /** Shown while there are no rows. */
  empty: ReactNode;
}

export function CardTable<Row extends { id: string }>({ label, rows, columns, empty }: Props<Row>) {
  return (
    <Paper withBorder shadow="xs" radius="lg" style={{ overflow: 'hidden' }}>
      {rows.length === 0 ? (
        empty
      ) : (
        <Table.ScrollContainer minWidth={640} type="native" pos="relative">
          <Table aria-label={label} highlightOnHover highlightOnHoverColor="var(--page)">
            <Table.Thead>
              <Table.Tr>
                {columns.map(({ heading, cell, ...layout }, index) => (
                  <Table.Th key={index} {...layout}>
                    {heading ?? <VisuallyHidden>Actions</VisuallyHidden>}
                  </Table.Th>
                ))}
              </Table.Tr>
            </Table.Thead>
            <Table.Tbody>
              {rows.map((row) => (
                <Table.Tr key={row.id}>
                  {columns.map(({ cell, ta }, index) => (
                    <Table.Td key={index} ta={ta}>
                      {cell(row)}
                    </Table.Td>
                  ))}
                </Table.Tr>
              ))}
            </Table.Tbody>
          </Table>
        </Table.ScrollContainer>
      )}
    </Paper>
  );
}
