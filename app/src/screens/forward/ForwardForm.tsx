import { LIMITS, type Person } from '@pindocket/contract';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import type { useForward } from '@/hooks/useForward';

interface Props {
  title: string;
  recipient: Person;
  forward: ReturnType<typeof useForward>;
  onChange: () => void;
}

export function ForwardForm({ title, recipient, forward, onChange }: Props) {
  const { t } = useTranslation();
  const { message, setMessage, send } = forward;
  return (
    <Screen
      scroll
      title={title}
      footer={<Button label={t('common.send')} onPress={() => send(recipient)} />}
    >
      <Card flush>
        <ListRow
          leading={<Avatar name={recipient.name} />}
          title={recipient.name}
          subtitle={recipient.role}
          trailing={<Button variant="text" label={t('talk.forward.change')} onPress={onChange} />}
        />
      </Card>
      <Card>
        <TextField
          autoFocus
          multiline
          label={t('talk.forward.message')}
          hint={t('talk.length', { used: message.length, limit: LIMITS.forwardLength })}
          maxLength={LIMITS.forwardLength}
          value={message}
          onChangeText={setMessage}
        />
      </Card>
    </Screen>
  );
}
