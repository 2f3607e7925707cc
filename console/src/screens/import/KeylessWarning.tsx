import { Alert } from '@mantine/core';
import { type ServiceConfig, routes } from '@pindocket/contract';
import { useQuery } from '@tanstack/react-query';
import { IoWarningOutline } from 'react-icons/io5';
import { routeQuery } from '@/api/queryClient';

interface Props {
  service: ServiceConfig;
  /** Of the first item that the file would make. */
  title: string;
}

/** Shows where a file that has no key looks as if it was imported before. */
export function KeylessWarning({ service, title }: Props) {
  const filter = JSON.stringify([{ field: 'title', op: 'eq', value: title }]);
  const { data } = useQuery(
    routeQuery(routes.countItems, { params: { id: service.id }, query: { filter } }),
  );
  if (!data?.count) return null;
  return (
    <Alert color="yellow" icon={<IoWarningOutline size={20} />}>
      {service.name} already holds “{title}”. With no key, every row is added again. Choose a key to
      update the items that are there.
    </Alert>
  );
}
