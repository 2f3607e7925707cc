import { selectionQuery } from '@pindocket/contract';
import { useSearchParams } from 'react-router';
import { type View, queryOf } from '@/utils/addresses';

/** The view in the address: `view` for showing it, and `query` as written, for the server to judge. */
export function useView() {
  const [params, setParams] = useSearchParams();
  const { search, filter, sort, ids, deleted } = Object.fromEntries(params);
  const view = {
    search,
    sort,
    filter: selectionQuery.shape.filter.safeParse(filter).data ?? [],
    deleted: !!deleted,
  };
  return {
    view,
    query: { search, filter, sort },
    ids,
    change: (parts: View) =>
      setParams(queryOf({ ...view, ...parts }), { replace: true, preventScrollReset: true }),
  };
}
