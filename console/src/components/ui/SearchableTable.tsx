import { Group, Pagination } from '@mantine/core';
import { foldText } from '@pindocket/contract';
import { type ComponentProps, useState } from 'react';
import { IoSearchOutline } from 'react-icons/io5';
import { CardTable } from './CardTable';
import { Empty } from './Empty';
import { SearchBox } from './SearchBox';

interface Props<Row extends { id: string }> extends ComponentProps<typeof CardTable<Row>> {
  textOf: (row: Row) => string;
}

const PAGE_SIZE = 50;

/** For a list that is held whole, and may run to thousands. */
export function SearchableTable<Row extends { id: string }>({
  textOf,
  rows,
  ...table
}: Props<Row>) {
  const [{ search, page }, setView] = useState({ search: '', page: 1 });
  if (rows.length === 0) return <CardTable {...table} rows={rows} />;

  const words = foldText(search).split(' ');
  const found = rows.filter((row) => words.every((word) => foldText(textOf(row)).includes(word)));
  const pages = Math.ceil(found.length / PAGE_SIZE);
  const shownPage = Math.min(page, pages);
  return (
    <>
      <Group justify="space-between">
        <SearchBox
          label={`Search ${table.label.toLowerCase()}`}
          onChange={(text) => setView({ search: text, page: 1 })}
        />
        <Pagination
          hideWithOnePage
          withControls={false}
          total={pages}
          value={shownPage}
          onChange={(next) => setView({ search, page: next })}
        />
      </Group>
      <CardTable
        {...table}
        rows={found.slice((shownPage - 1) * PAGE_SIZE, shownPage * PAGE_SIZE)}
        empty={<Empty icon={IoSearchOutline} title="Nothing matches" hint="Try fewer words." />}
      />
    </>
  );
}
