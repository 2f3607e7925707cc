import { screen } from '@testing-library/react-native';
import { aConfig, aService, anItem } from '../../test/fixtures';
import { renderPart } from '../../test/render';
import { WarningPill } from './WarningPill';

const over = (value: number) => [{ field: 'priority', op: 'gt' as const, value }];
const service = aService({
  presetFilters: [
    { id: 'any', name: 'Rated', conditions: over(0), home: 'count' },
    { id: 'critical', name: 'Critical', conditions: over(3), home: 'warning' },
  ],
});
const show = (priority: number) =>
  renderPart(<WarningPill item={anItem({ values: { priority } })} />, {
    config: aConfig({ services: [service] }),
  });

test("an item that meets a warning preset carries the preset's name", async () => {
  await show(4);
  expect(screen.getByText('Critical')).toBeOnTheScreen();
});

test('an item that meets only other presets carries none', async () => {
  await show(3);
  expect(screen.queryByText(/Critical|Rated/)).toBeNull();
});
