import AxeBuilder from '@axe-core/playwright';
import { HomePage } from '../pages/HomePage';
import { ImportPage } from '../pages/ImportPage';
import { expect, test } from '../support/journey';

const REGISTER = [
  'Clinic plant register;;;',
  'Unit;Label;Serial number;Installation date',
  'Échangeur 2;004210;YNC54980;03/04/2026',
  'Spare fan;;YNC54981;05/04/2026',
  'Air handler 3;AHU-3;YNC54982;n/a',
].join('\r\n');

test('an imported register reaches the phone', async ({ openConsole, openPhone }) => {
  const desk = await openConsole('admin');
  const importing = new ImportPage(desk);
  await importing.choose('assets', { name: 'clinic.csv', content: REGISTER });
  await expect(desk.getByText('No column fills Name')).toBeVisible();
  await importing.select('Unit', 'Name');
  await importing.select('Label', 'Tag');
  await importing.select('Key', 'Tag');
  await expect(importing.button).toBeDisabled();

  await desk.getByRole('radio', { name: 'Day first: 2026-04-03' }).check();
  await expect(importing.button).toHaveText('Import 2 rows');
  await expect(desk.getByRole('row', { name: '4 Label is blank' })).toBeVisible();
  expect((await new AxeBuilder({ page: desk }).analyze()).violations).toEqual([]);
  await importing.run();
  for (const outcome of ['created', 'changed', 'refused'] as const) {
    await expect(importing.count(outcome)).toHaveText('1');
  }

  const phone = await openPhone('tech');
  const assets = await new HomePage(phone).openService('Assets');
  await assets.search('54980');
  await expect(phone.getByRole('button', { name: /AS-\d+/ })).toHaveText([/Échangeur 2/]);
});
