import { Problem, type ServiceConfig } from '@pindocket/contract';
import { useParams } from 'react-router';
import { useSession } from './useSession';

/** The service that the address names. */
export function useService(): ServiceConfig {
  const { serviceId } = useParams();
  const service = useSession().services.find(({ id }) => id === serviceId);
  if (!service) throw new Problem('service_unavailable');
  return service;
}
