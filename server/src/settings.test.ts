import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { expect, test } from 'vitest';
import { parseSettings } from './settings';

test('each missing or wrong setting is named', () => {
  expect(() => parseSettings({ PORT: 'eighty', SMTP_URL: 'mail.example.com' })).toThrow(
    /DATABASE_URL: .*\nPORT: .*\nSMTP_URL: /,
  );
});

test('the example file is valid as it stands', () => {
  const example = parseEnv(readFileSync(new URL('../../.env.example', import.meta.url), 'utf8'));
  expect(parseSettings(example)).toMatchObject({
    domainId: 'fm.example.com',
    port: 4000,
    smsUrl: undefined,
  });
});
