import { type FieldValue, fieldDefSchema, routes } from '@pindocket/contract';
import { screen } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';
import { useState } from 'react';
import { stubRoute } from '../../../test/api';
import { press, type } from '../../../test/details';
import { anItem } from '../../../test/fixtures';
import { renderPart } from '../../../test/render';
import { FieldInput } from './FieldInput';

async function renderField(definition: object, start: FieldValue | null = null) {
  const field = fieldDefSchema.parse({ key: 'field', label: 'Field', ...definition });
  const onChange = jest.fn();
  function Holder() {
    const [entry, setEntry] = useState<{ value: FieldValue | null; title?: string }>({
      value: start,
    });
    function change(value: FieldValue | null, title?: string) {
      onChange(value);
      setEntry({ value, title });
    }
    return <FieldInput field={field} {...entry} onChange={change} />;
  }
  await renderPart(<Holder />);
  return onChange;
}

test('a German phone reads a decimal comma, and shows 1250 with no thousands mark', async () => {
  const [english] = getLocales();
  jest.mocked(getLocales).mockReturnValue([{ ...english, decimalSeparator: ',' }]);
  const onChange = await renderField({ type: 'number' }, 1250);
  expect(screen.getByLabelText('Field')).toHaveDisplayValue('1250');

  await type('Field', '2,');
  expect(screen.getByLabelText('Field')).toHaveDisplayValue('2,');
  await type('Field', '2,5');
  expect(onChange).toHaveBeenLastCalledWith(2.5);
  await type('Field', '1.250');
  expect(onChange).toHaveBeenLastCalledWith('1.250');
  jest.mocked(getLocales).mockReturnValue([english]);
});

test('No is an answer, and can be cleared again', async () => {
  const onChange = await renderField({ type: 'bool' });
  await press('Field');
  await press('No', 'radio');
  expect(onChange).toHaveBeenLastCalledWith(false);

  await press('Field, No');
  await press('Clear', 'radio');
  expect(onChange).toHaveBeenLastCalledWith(null);
});

test('a day is picked from its month, at targets for a gloved hand', async () => {
  const onChange = await renderField({ type: 'date' }, '2027-03-31');
  await press('Field, 31 Mar 2027');
  expect(screen.getByRole('radio', { checked: true, name: '31 March 2027' })).toHaveStyle({
    height: 48,
  });
  expect(screen.getByRole('button', { name: 'Next month' })).toHaveStyle({ width: 48, height: 48 });

  await press('Previous month');
  expect(screen.getAllByRole('radio')).toHaveLength(28);
  await press('1 February 2027', 'radio');
  expect(onChange).toHaveBeenLastCalledWith('2027-02-01');
  expect(await screen.findByText('1 Feb 2027')).toBeOnTheScreen();
});

test('a day of long ago is reached by its year', async () => {
  const onChange = await renderField({ type: 'date' }, '2027-02-15');
  await press('Field, 15 Feb 2027');
  await press('February 2027');
  await press('Earlier years');
  await press('1996', 'radio');
  await press('29 February 1996', 'radio');
  expect(onChange).toHaveBeenLastCalledWith('1996-02-29');
});

test.each(['0001-01-01', '9999-12-31'])('the imported day %s can be replaced', async (day) => {
  const onChange = await renderField({ type: 'date' }, day);
  await press(/^Field, /);
  await press(/^\w+ \d+$/);
  const lastYear = new Date().getFullYear() - 1;
  await press(String(lastYear), 'radio');
  await press(/^15 /, 'radio');
  expect(onChange).toHaveBeenLastCalledWith(expect.stringMatching(`^${lastYear}-..-15$`));
});

test('a lookup picks an item by searching, and shows its title', async () => {
  const items = [anItem({ id: 'JOB-2', title: 'Leaking tap' }), anItem()];
  stubRoute(routes.listItems, ({ query: { search = '' } }) => ({
    items: items.filter(({ title }) => title.includes(search)),
    nextCursor: null,
  }));
  const onChange = await renderField({ type: 'lookup', lookupServiceId: 'jobs' });
  await press('Field');
  await type('Search', 'boiler');
  expect(await screen.findByText('No results')).toBeOnTheScreen();

  await type('Search', 'Leak');
  await press(/Leaking tap/);
  expect(onChange).toHaveBeenLastCalledWith('JOB-2');
  expect(await screen.findByRole('button', { name: 'Field, Leaking tap' })).toBeOnTheScreen();
});

test('a people lookup lists the directory', async () => {
  stubRoute(routes.listPeople, () => ({
    people: [{ userId: 'mate', name: 'Émile Roux', role: 'Technician' }],
  }));
  const onChange = await renderField({ type: 'lookup', lookupServiceId: 'people' });
  await press('Field');
  await type('Search', 'emile');
  await press(/Émile Roux/);
  expect(onChange).toHaveBeenLastCalledWith('mate');
});
