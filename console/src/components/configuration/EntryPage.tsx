import { Button } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { IoTrashOutline } from 'react-icons/io5';
import { useNavigate, useParams } from 'react-router';
import { changeConfiguration } from '@/api/configuration.api';
import { Page } from '@/components/ui/Page';
import { useConfiguration } from '@/hooks/useConfiguration';
import { AFTER_SAVING } from '@/hooks/useLeaveGuard';
import { DeadEndScreen } from '@/screens/DeadEndScreen';
import type { Binding } from '@/utils/binding';
import {
  type EntryOf,
  type ListSection,
  entryPart,
  withoutEntry,
} from '@/utils/configurationParts';
import { confirmLoss, showDone } from '@/utils/feedback';
import { ConfigurationForm } from './ConfigurationForm';
import { ConfigurationRefusal } from './ConfigurationRefusal';

interface Props<Section extends ListSection> {
  section: Section;
  noun: string;
  blank: EntryOf<Section>;
  children: (bind: Binding<EntryOf<Section>>) => ReactNode;
}

/** The page that adds, edits and removes one service, role or schedule. */
export function EntryPage<Section extends ListSection>({
  section,
  noun,
  blank,
  children,
}: Props<Section>) {
  const { id } = useParams();
  const navigate = useNavigate();
  const configuration = useConfiguration();
  const part = entryPart(section, id);
  const entry = part.read(configuration);
  // Judged once, so that someone else's removal does not take the edits on this page with it.
  const [isUnknown] = useState(!!id && !entry);

  const removing = useMutation({
    mutationFn: (entryId: string) =>
      changeConfiguration((latest) => withoutEntry(latest, section, entryId)),
    onSuccess: () => {
      showDone('Removed');
      void navigate(`/${section}`, AFTER_SAVING);
    },
  });

  async function remove({ id: entryId, name }: EntryOf<Section>) {
    const question = {
      title: `Remove ${name}?`,
      message: 'This cannot be undone.',
      confirm: 'Remove',
    };
    if (await confirmLoss(question)) removing.mutate(entryId);
  }

  if (isUnknown) return <DeadEndScreen />;
  return (
    <Page
      narrow
      title={entry?.name ?? `New ${noun}`}
      back={{ to: `/${section}`, label: `All ${section}` }}
      actions={
        entry && (
          <Button
            variant="default"
            leftSection={<IoTrashOutline />}
            loading={removing.isPending}
            onClick={() => void remove(entry)}
          >
            Remove {noun}
          </Button>
        )
      }
    >
      {id && (
        <ConfigurationRefusal
          error={removing.error}
          attempted={{ ...configuration, ...withoutEntry(configuration, section, id) }}
        />
      )}
      <ConfigurationForm
        part={part}
        blank={blank}
        onSaved={
          id ? undefined : (saved) => void navigate(`/${section}/${saved.id}/edit`, AFTER_SAVING)
        }
      >
        {children}
      </ConfigurationForm>
    </Page>
  );
}
