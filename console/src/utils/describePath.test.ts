import { expect, test } from 'vitest';
import { describePath } from './describePath';

const configuration = {
  services: [{ name: 'Jobs', presetFilters: [{ name: 'Overdue', conditions: [{}] }] }],
  users: [{ id: 'tess', name: 'Tess Okoro' }],
};

test.each([
  [
    'services.0.presetFilters.0.conditions.0',
    'Services › Jobs › Presets › Overdue › Conditions › No. 1',
  ],
  ['services.3.titleField', 'Services › No. 4 › Title field'],
  ['users.tess.roles', 'People › Tess Okoro › Roles'],
])('%s reads as %s', (path, words) => {
  expect(describePath(configuration, path)).toBe(words);
});
