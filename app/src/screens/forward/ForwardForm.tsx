import { LIMITS, type Person } from '@pindocket/contract';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import type { useForward } from '@/hooks/useForward';

interface Props {
  itemId: string;
  recipient: Person;
  forward: ReturnType<typeof useForward>;
  onChange: () => void;
}

export function ForwardForm({ itemId, recipient, forward, onChange }: Props) {
  const { t } = useTranslation();
  const { message, setMessage, send } = forward;
  return (
    <Screen
      scroll
      title={t('talk.forward.title')}
      subtitle={itemId}
      footer={<Button label={t('common.send')} onPress={() => send(recipient)} />}
    >
      <Card flush>
        <ListRow
          leading={<Avatar name={recipient.name} />}
          title={recipient.name}
          subtitle={recipient.role}
          trailing={
            <IconButton
              icon="close"
              color="muted"
              label={t('talk.forward.change')}
              onPress={onChange}
            />
          }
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
