import { searchPeople } from '@pindocket/contract';
import { useMemo } from 'react';
import { peopleQuery } from '@/offline/people';
import { useCachedQuery } from './useCachedQuery';

export function usePeople(search = '') {
  const { data, isLoading, error, refresh } = useCachedQuery(peopleQuery);
  const people = useMemo(() => searchPeople(data?.people ?? [], search), [data, search]);
  return { people, isLoading, error: data ? null : error, refresh };
}
