import type { DataItem } from '@pindocket/contract';
import type { Installation } from '@pindocket/server/configuration/installation';
import type { Stores } from '@pindocket/server/stores';
import QRCode from 'qrcode';

export async function newestWorkOrder(stores: Stores, installation: Installation) {
  const service = installation.service('work-orders');
  return service && (await stores.items.list({ service, anyOf: [[]] }, { limit: 1 }))[0];
}

/** One label for each way in which a scan resolves. */
export function sampleLabels(job: DataItem | undefined) {
  const labels = [
    { text: 'AHU-3', does: 'An asset, by its tag' },
    { text: 'FD-101', does: 'A fire door on a round' },
    { text: 'A2.04', does: 'A room, by its code' },
    ...(job
      ? [
          { text: job.id, does: 'A work order, by its ID' },
          { text: `pindocket://start/${job.id}`, does: 'Starts that work order' },
        ]
      : []),
    { text: 'pindocket://round', does: 'Opens My round' },
    { text: 'NO-SUCH-TAG', does: 'Matches nothing' },
  ];
  return Promise.all(
    labels.map(async (label) => ({
      ...label,
      picture: await QRCode.toDataURL(label.text, { width: 320, margin: 2 }),
    })),
  );
}
