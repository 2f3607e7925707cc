import { type FieldDef, Problem } from '@pindocket/contract';
import { useEffect, useEffectEvent, useLayoutEffect, useMemo, useState } from 'react';
import { type Control, type FieldError, type ResolverResult, useForm } from 'react-hook-form';
import { t } from '@/i18n';
import type { Draft } from '@/utils/drafts/draft';
import { draftFaults } from '@/utils/drafts/draftFaults';
import { type Entries, entriesOf, joinFields, withEntries } from '@/utils/drafts/entries';
import { describeRefusal } from '@/utils/fieldFaults';
import { showToast } from '@/utils/toast';

type FormValues = { entries: Entries };
export type FormControl = Control<FormValues>;

/**
 * A form over a draft. It follows `latest` until the user types, and from then holds on to the
 * draft that they began from, so that a refresh neither undoes their typing nor hides a conflict.
 */
export function useDraftForm(
  latest: Draft,
  configured: readonly FieldDef[],
  onType: (typed: Draft) => void,
) {
  const [origin, setOrigin] = useState(latest);
  /** What the last try left to send. Its key must be used again, even if nothing is typed. */
  const [tried, setTried] = useState<Draft>();
  const fields = useMemo(() => joinFields(configured, origin.fields), [configured, origin.fields]);
  const draftOf = ({ entries }: FormValues) => withEntries(tried ?? origin, fields, entries);

  const form = useForm<FormValues>({
    defaultValues: { entries: entriesOf(origin, fields) },
    resolver(values): ResolverResult<FormValues> {
      const entries: Record<string, FieldError> = {};
      for (const [key, message] of Object.entries(draftFaults(draftOf(values), fields))) {
        entries[key] = { type: 'validate', message };
      }
      return Object.keys(entries).length > 0
        ? { values: {}, errors: { entries } }
        : { values, errors: {} };
    },
  });
  const { control, getValues, reset, subscribe } = form;
  const isUnsaved = form.formState.isDirty || tried !== undefined;
  if (!isUnsaved && origin !== latest) setOrigin(latest);

  useLayoutEffect(() => {
    if (isUnsaved) return;
    const entries = entriesOf(origin, fields);
    // A tick or a comment brings a new item with the same values, and must not repaint every field.
    if (JSON.stringify(entries) !== JSON.stringify(getValues().entries)) reset({ entries });
  }, [isUnsaved, origin, fields, getValues, reset]);

  const current = () => draftOf(getValues());
  const noteTyping = useEffectEvent(() => onType(current()));
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ type }) {
          if (type === 'change') noteTyping();
        },
      }),
    [subscribe],
  );

  return {
    control,
    fields,
    origin,
    isUnsaved,
    current,
    /** Only a text or a number takes the focus. */
    focus: (key: string) => form.setFocus(`entries.${key}`),
    /** Counts the form as unsaved, and builds on this draft from now on. */
    hold(draft: Draft) {
      // On a newer base, fields that the user left alone would otherwise pass for their changes.
      const isRebased = draft.kind === 'edit' && draft.base !== (tried ?? origin).base;
      if (isRebased) reset({ entries: entriesOf(draft, fields) }, { keepDefaultValues: true });
      setTried(draft);
    },
    /** The draft if it is fit to send. Otherwise each fault is shown beside its field. */
    async check(): Promise<Draft | undefined> {
      await form.handleSubmit(() => undefined)();
      const draft = current();
      const faults = draftFaults(draft, fields);
      const labels = fields.filter(({ key }) => key in faults).map(({ label }) => label);
      if (labels.length === 0) return draft;
      showToast(t('details.checkFields', { labels: labels.join(', ') }), { tone: 'danger' });
      return undefined;
    },
    showRefusal(error: unknown) {
      const faults = (error instanceof Problem && error.fields) || {};
      for (const [key, message] of Object.entries(faults)) {
        form.setError(`entries.${key}`, { message });
      }
      showToast(describeRefusal(error, fields), { tone: 'danger' });
    },
    /** Lets go of what was typed, and follows `latest` again. */
    settle() {
      setTried(undefined);
      reset();
    },
  };
}

export type DraftForm = ReturnType<typeof useDraftForm>;
