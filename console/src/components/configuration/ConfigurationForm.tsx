import { Problem } from '@pindocket/contract';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { changeConfiguration } from '@/api/configuration.api';
import { PageForm } from '@/components/form/PageForm';
import { useConfiguration } from '@/hooks/useConfiguration';
import { useDraft } from '@/hooks/useDraft';
import { type Binding, type Faults, isWithin } from '@/utils/binding';
import type { Part } from '@/utils/configurationParts';
import { confirmLoss, showDone } from '@/utils/feedback';
import { isSame } from '@/utils/isSame';
import { ConfigurationRefusal } from './ConfigurationRefusal';

interface Props<Value> {
  part: Part<Value>;
  /** What the form starts with where the part does not exist yet. */
  blank?: Value;
  onSaved?: (value: Value) => void;
  children: (bind: Binding<Value>) => ReactNode;
}

function faultsUnder(places: string[], faults: Faults): Faults {
  const found = places.flatMap((place) =>
    Object.entries(faults)
      .filter(([path]) => isWithin(path, place))
      .map(([path, reason]) => [path.slice(place.length).replace(/^\./, ''), reason] as const),
  );
  return Object.fromEntries(found);
}

const mayOverwrite = () =>
  confirmLoss({
    title: 'Someone else changed this',
    message:
      'Another administrator saved this page while you were editing it. Saving yours replaces theirs. To see theirs, keep editing and then discard your changes.',
    confirm: 'Replace theirs',
    cancel: 'Keep editing',
  });

export function ConfigurationForm<Value>({ part, blank, onSaved, children }: Props<Value>) {
  const configuration = useConfiguration();
  const saved = part.read(configuration);
  const draft = useDraft((saved ?? blank) as Value);
  const [attempted, setAttempted] = useState<object>({});

  async function save(value: Value) {
    let places = part.paths(configuration);
    try {
      return await changeConfiguration(async (latest) => {
        const theirs = part.read(latest) ?? blank;
        const isContested = !isSame(theirs, draft.base) && !isSame(theirs, value);
        if (isContested && !(await mayOverwrite())) return undefined;
        places = part.paths(latest);
        const change = part.write(latest, value);
        setAttempted({ ...latest, ...change });
        return change;
      });
    } catch (error) {
      if (error instanceof Problem) draft.setFaults(faultsUnder(places, error.fields ?? {}));
      throw error;
    }
  }

  const saving = useMutation({
    mutationFn: save,
    onSuccess: (isSaved, value) => {
      if (!isSaved) return;
      draft.reset();
      showDone('Saved');
      onSaved?.(value);
    },
  });

  function discard() {
    draft.reset();
    saving.reset();
  }

  return (
    <PageForm
      isEdited={draft.isEdited}
      isNew={!saved}
      isSaving={saving.isPending}
      onSave={() => saving.mutate(draft.value)}
      onDiscard={discard}
    >
      <ConfigurationRefusal error={saving.error} attempted={attempted} />
      {children(draft.bind)}
    </PageForm>
  );
}
