import { type ConfigurationFile, type Layout, routes } from '@pindocket/contract';
import { request } from '@/api/client';

type FilePlan = NonNullable<ConfigurationFile['plans']>[number];

/** A plan as the configuration file holds it, with its picture inside. */
export async function withPicture({ id, name, imageUrl }: Layout): Promise<FilePlan> {
  const answer = await fetch(imageUrl);
  if (!answer.ok) throw new Error(`The picture of ${name} could not be fetched`);
  const bytes = new Uint8Array(await answer.arrayBuffer());
  const picture = btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
  return { id, name, picture };
}

/** Adds or replaces each plan whose picture is in the file. */
export async function uploadPlans(plans: readonly FilePlan[]): Promise<void> {
  for (const { id, name, picture } of plans) {
    if (!picture) continue;
    const file = new File([Uint8Array.from(atob(picture), (byte) => byte.charCodeAt(0))], id);
    await request(routes.uploadPlan, { parts: { id, name, file } }).catch((cause: Error) => {
      const message = `The file is applied up to the plan ${name}: ${cause.message}`;
      throw new Error(message, { cause });
    });
  }
}
