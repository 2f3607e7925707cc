import { Button, SegmentedControl, Textarea } from '@mantine/core';
import { PEOPLE, Problem, routes } from '@pindocket/contract';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { IoPaperPlaneOutline } from 'react-icons/io5';
import { request } from '@/api/client';
import { LookupField } from '@/components/form/LookupField';
import { Refusal } from '@/components/form/Refusal';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { Page } from '@/components/ui/Page';
import { Section } from '@/components/ui/Section';
import { useConfiguration } from '@/hooks/useConfiguration';
import { useDraft } from '@/hooks/useDraft';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useRepeatKey } from '@/hooks/useRepeatKey';
import { showDone } from '@/utils/feedback';
import { counted } from '@/utils/format';
import { namedOptions, wordedOptions } from '@/utils/options';

const AUDIENCES = wordedOptions<string>({ role: 'Everyone in a role', person: 'One person' });

function MessageForm({ onSent }: { onSent: () => void }) {
  const { roles } = useConfiguration();
  const idempotencyKey = useRepeatKey();
  const { bind, value, showFaultsOf } = useDraft({ audience: 'role', to: '', title: '', body: '' });
  const { audience, to, title, body } = value;
  useLeaveGuard(!!(title || body));

  const sending = useMutation({
    mutationFn: async () => {
      if (!to) throw Problem.inFields('invalid_request', { to: 'Choose who gets it' });
      const recipient = audience === 'role' ? { roleId: to } : { userId: to };
      return request(routes.sendAnnouncement, {
        body: { to: recipient, title, body },
        idempotencyKey,
      });
    },
    onError: (error) => showFaultsOf(error),
    onSuccess: ({ recipients }) => {
      showDone(`Sent to ${counted(recipients, 'person', 'people')}`);
      onSent();
    },
  });

  return (
    <Section title="New message">
      <Refusal error={sending.error} />
      <SegmentedControl
        aria-label="Send to"
        w="fit-content"
        data={AUDIENCES}
        value={audience}
        onChange={(chosen) => bind.patch({ audience: chosen, to: '' })}
      />
      {audience === 'role' ? (
        <SelectField label="Role" required options={namedOptions(roles)} bind={bind.at('to')} />
      ) : (
        <LookupField label="Person" required serviceId={PEOPLE} bind={bind.at('to')} />
      )}
      <TextField label="Subject" required bind={bind.at('title')} />
      <Textarea
        label="Message"
        rows={6}
        value={body}
        error={bind.at('body').error}
        onChange={({ target }) => bind.at('body').set(target.value)}
      />
      <Button
        ml="auto"
        leftSection={<IoPaperPlaneOutline />}
        loading={sending.isPending}
        onClick={() => sending.mutate()}
      >
        Send
      </Button>
    </Section>
  );
}

export function MessagesScreen() {
  const [sent, setSent] = useState(0);
  return (
    <Page narrow title="Messages" description="A message goes to the inbox in the app.">
      <MessageForm key={sent} onSent={() => setSent(sent + 1)} />
    </Page>
  );
}
