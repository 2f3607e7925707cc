import { expect, test } from 'vitest';
import { tagKey } from './tags';

test.each([
  ['036000291452', '0036000291452'],
  ['PMP-7 ', 'pmp-7\r\n'],
  ['\ufeffAHU\u00a01', 'AHU 1\u200b'],
])('%j and %j are one tag', (stored, scanned) => {
  expect(tagKey(stored)).toBe(tagKey(scanned));
});

test.each([
  ['004210', '4210'],
  ['036000291453', '0036000291453'],
])('%j and %j are two tags', (first, second) => {
  expect(tagKey(first)).not.toBe(tagKey(second));
});
