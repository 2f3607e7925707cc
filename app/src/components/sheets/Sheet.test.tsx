import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { TextField } from '@/components/ui/TextField';
import { navigationRef } from '@/navigation/navigationRef';
import { presentSheet } from '@/store/sheet.store';
import { renderPart } from '../../../test/render';
import { OptionSheet } from './OptionSheet';
import { Sheet } from './Sheet';

const form = () => (
  <Sheet title="Form">
    <TextField label="Note" />
  </Sheet>
);

test('a sheet opened over another hands back its choice and leaves the first as it was', async () => {
  await renderPart(<></>);
  await act(async () => void presentSheet(form));
  await fireEventAsync.changeText(screen.getByLabelText('Note'), 'Half typed');

  const picked = jest.fn();
  await act(
    async () =>
      void presentSheet<number>((close) => (
        <OptionSheet title="Pick" options={[{ value: 2, label: 'Two' }]} onPick={close} />
      )).then(picked),
  );
  expect(screen.queryByLabelText('Note')).toBeNull();
  await fireEventAsync.press(screen.getByText('Two'));

  expect(picked).toHaveBeenCalledWith(2);
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Half typed');
});

test('a sheet closes when its screen is left', async () => {
  await renderPart(<></>, { reaches: ['UnsentWork'] });
  await act(async () => void presentSheet(form));
  await act(async () => navigationRef.navigate('UnsentWork'));
  expect(screen.queryByText('Form')).toBeNull();
});
