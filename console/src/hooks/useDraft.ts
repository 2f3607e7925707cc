import { Problem } from '@pindocket/contract';
import { useState } from 'react';
import { Binding, type Faults, isWithin } from '@/utils/binding';
import { isSame } from '@/utils/isSame';

/** A form's value. It follows `saved` until the first edit, and then remembers what it started from. */
export function useDraft<Value>(saved: Value) {
  const [edit, setEdit] = useState<{ base: Value; value: Value }>();
  const [faults, setFaults] = useState<Faults>({});
  const { base, value } = edit ?? { base: saved, value: saved };

  function write(next: Value, changed: string) {
    setEdit(isSame(next, base) ? undefined : { base, value: next });
    const isElsewhere = (path: string) => !isWithin(path, changed) && !isWithin(changed, path);
    setFaults(Object.fromEntries(Object.entries(faults).filter(([path]) => isElsewhere(path))));
  }

  return {
    bind: new Binding(value, write, faults),
    value,
    base,
    isEdited: !!edit,
    setFaults,
    /** `prefix` is the path in the form at which the server's field keys begin. */
    showFaultsOf: (error: Error, prefix = '') => {
      const found = Object.entries((error instanceof Problem && error.fields) || {});
      setFaults(Object.fromEntries(found.map(([path, reason]) => [prefix + path, reason])));
    },
    reset: () => {
      setEdit(undefined);
      setFaults({});
    },
  };
}
