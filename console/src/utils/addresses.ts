import type { Condition, DataItem } from '@pindocket/contract';

/** Which of a service's items a page shows. It lives in the address, so that it can be bookmarked. */
export interface View {
  search?: string;
  filter?: Condition[];
  sort?: string;
  deleted?: boolean;
  ids?: string[];
}

export function queryOf(view: View): string {
  const query = new URLSearchParams();
  for (const [name, value] of Object.entries(view)) {
    if (!value || (Array.isArray(value) && value.length === 0)) continue;
    query.set(name, typeof value === 'string' ? value : JSON.stringify(value));
  }
  return query.size > 0 ? `?${query}` : '';
}

export const listAddress = (serviceId: string, view: View = {}): string =>
  `/records/${serviceId}${queryOf(view)}`;

export const itemAddress = ({ serviceId, id }: Pick<DataItem, 'serviceId' | 'id'>): string =>
  `/records/${serviceId}/${id}`;

export const printAddress = (what: 'sheets' | 'labels', serviceId: string, view: View): string =>
  `/print/${serviceId}/${what}${queryOf(view)}`;
