import { expect, test, vi } from 'vitest';
import { Binding } from './binding';

const service = { name: 'Jobs', fields: [{ key: 'a' }, { key: 'b', group: 'Plan' }] };

test('a write deep in a form copies its way up, and names its path', () => {
  const write = vi.fn();
  const before = structuredClone(service);
  new Binding(service, write).at('fields').at(1).at('group').set(undefined);
  expect(write.mock.calls).toStrictEqual([
    [{ name: 'Jobs', fields: [{ key: 'a' }, { key: 'b' }] }, 'fields.1.group'],
  ]);
  expect(service).toEqual(before);
});

test('a fault reaches its input and what holds it, but no neighbour with a like path', () => {
  const fields = new Binding(service, vi.fn(), {
    'fields.10.key': 'Taken',
    'fields.0.key': 'Required',
  }).at('fields');
  expect(fields.at(0).at('key').error).toBe('Required');
  expect([fields.at(0).error, fields.at(0).ownError]).toEqual(['Required', undefined]);
  expect(fields.at(1).error).toBeUndefined();
});
