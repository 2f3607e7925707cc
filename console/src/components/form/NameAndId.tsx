import { foldText } from '@pindocket/contract';
import { useState } from 'react';
import { useParams } from 'react-router';
import type { Binding } from '@/utils/binding';
import { TextField } from './TextField';

interface Props<Entry, Key> {
  bind: Binding<Entry>;
  name: Key;
  id: Key;
  /** For the entry that the page is about: once saved, its ID cannot change. */
  isIdFinal?: boolean;
}

const CAPTIONS = { name: 'Name', label: 'Label', id: 'ID', key: 'Key' };

const idFrom = (name: string) =>
  foldText(name)
    .replace(/[^a-z0-9]+/g, '-')
    .replace(/^[^a-z]+|-$/g, '')
    .slice(0, 40);

/** A new entry's ID follows its name until it is typed over. */
export function NameAndId<Key extends keyof typeof CAPTIONS, Entry extends Record<Key, string>>({
  bind,
  name,
  id,
  isIdFinal,
}: Props<Entry, Key>) {
  const entry = bind.value;
  const [isNew] = useState(entry[id] === '');
  const isSaved = !!useParams().id;
  const follows = isNew && entry[id] === idFrom(entry[name]);

  function rename(text: string) {
    if (follows) bind.set({ ...entry, [name]: text, [id]: idFrom(text) });
    else bind.at(name).set(text as Entry[Key]);
  }

  return (
    <>
      <TextField
        label={CAPTIONS[name]}
        required
        autoFocus={isNew}
        bind={bind.at(name)}
        onChange={({ target }) => rename(target.value)}
      />
      <TextField label={CAPTIONS[id]} required disabled={isIdFinal && isSaved} bind={bind.at(id)} />
    </>
  );
}
