import { PEOPLE } from '@pindocket/contract';
import { noMatch } from '@/components/scanner/noMatch';
import { Scanner } from '@/components/scanner/Scanner';
import { findScanTarget, findScannedPerson } from '@/offline/scans';
import { presentSheet } from '@/store/sheet.store';

interface Scanned {
  id: string;
  title: string;
}

async function lookUp(text: string, serviceId: string): Promise<Scanned | undefined> {
  if (serviceId === PEOPLE) {
    const person = await findScannedPerson(text);
    return person && { id: person.userId, title: person.name };
  }
  const target = await findScanTarget(text, serviceId);
  return target?.kind === 'openItem' ? { id: target.item.id, title: target.item.title } : undefined;
}

/** Scans until a label names an item of the service. Resolves with `null` if the user gives up. */
async function scanLookup(serviceId: string): Promise<Scanned | null> {
  const scanned = await presentSheet<Scanned>((close) => {
    async function take(text: string) {
      const found = await lookUp(text, serviceId);
      if (!found) return noMatch(text);
      close(found);
    }
    return <Scanner onCode={take} onClose={() => close()} />;
  });
  return scanned ?? null;
}

const lookupScan = { scanLookup };

export const useLookupScan = () => lookupScan;
