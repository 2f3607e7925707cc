import type { ServiceConfig, ServiceDef, ServiceGrants } from '@pindocket/contract';

/** The services, in order, without anything that leads where the grants do not reach. */
export function cutServices(
  services: readonly ServiceDef[],
  grantsOf: (service: ServiceDef) => ServiceGrants,
): Map<string, ServiceConfig> {
  const granted = services
    .toSorted((a, b) => a.order - b.order)
    .map((service) => ({ service, grants: grantsOf(service) }))
    .filter(({ grants }) => grants.read.length > 0);
  const holds = (serviceId: string | undefined, right: 'read' | 'create') =>
    granted.some(({ service, grants }) => service.id === serviceId && grants[right].length > 0);

  return new Map(
    granted.map(({ service: { notifications, checklists, ...service }, grants }) => [
      service.id,
      {
        ...service,
        grants,
        canCreate: holds(service.id, 'create'),
        actions: service.actions.filter(({ id }) => grants.actions[id]?.length),
        pageLinks: service.pageLinks.filter((link) => holds(link.targetServiceId, 'read')),
        remedial: holds(service.remedial?.serviceId, 'create') ? service.remedial : undefined,
      },
    ]),
  );
}
