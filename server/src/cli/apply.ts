import { createReadStream } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { json } from 'node:stream/consumers';
import { Problem, configurationFileSchema } from '@pindocket/contract';
import type { Backend } from '../backend';
import { applyConfiguration } from '../configuration/changeConfiguration';
import { parseConfiguration } from '../configuration/checks/faults';
import { loadInstallation } from '../configuration/installation';
import { savePlan } from '../layouts/plans';
import { findFile } from './run';

export async function apply(backend: Backend, path: string): Promise<void> {
  const file = findFile(path);
  const written = await json(createReadStream(file)).catch((error: Error) => {
    throw new Error(`${path} cannot be read as JSON: ${error.message}`);
  });
  const { plans = [], ...change } = parseConfiguration(configurationFileSchema, written);

  await backend.stores.transaction(async (stores) => {
    await applyConfiguration(stores, change);
    for (const [index, { id, name, ...source }] of plans.entries()) {
      try {
        const picture = source.file
          ? await readFile(findFile(source.file, dirname(file)))
          : Buffer.from(source.picture ?? '', 'base64');
        await savePlan({ ...backend, stores }, { id, name, picture });
      } catch (error) {
        throw Problem.inFields('invalid_configuration', {
          [`plans.${index}.${source.file ? 'file' : 'picture'}`]: (error as Error).message,
        });
      }
    }
  });
  await backend.stores.items.tune();

  const { name, services, roles, users, layouts } = (await loadInstallation(backend.stores))
    .configuration;
  console.log(
    `Applied to ${name}. Services: ${services.length}, roles: ${roles.length}, users: ${users.length}, plans: ${layouts.length}.`,
  );
}
