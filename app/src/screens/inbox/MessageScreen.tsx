import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { serviceIcon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Loading } from '@/components/ui/Loading';
import { Screen } from '@/components/ui/Screen';
import { Typography } from '@/components/ui/Typography';
import type { ScreenProps } from '@/navigation/types';
import { useService } from '@/store/config.store';
import { markRead, useInboxStore, useIsInboxKnown } from '@/store/inbox.store';
import { spacing } from '@/theme';
import { formatDateTime } from '@/utils/format';
import { messagesOf } from '@/utils/inboxState';
import { showError } from '@/utils/toast';
import { MESSAGE_ICONS } from './messageIcons';

export function MessageScreen({ route, navigation }: ScreenProps<'Message'>) {
  const { messageId } = route.params;
  const { t } = useTranslation();
  const isKnown = useIsInboxKnown();
  const message = useInboxStore((inbox) => messagesOf(inbox).find(({ id }) => id === messageId));
  const service = useService(message?.itemRef?.serviceId ?? message?.serviceId);

  const isUnread = message?.read === false;
  useEffect(() => {
    if (isUnread) markRead(messageId).catch(showError);
  }, [isUnread, messageId]);

  if (!message) {
    return (
      <Screen title={t('talk.inbox.message')}>
        {isKnown ? (
          <EmptyState
            icon="mail-outline"
            title={t('talk.inbox.gone')}
            message={t('talk.inbox.goneNext')}
          />
        ) : (
          <Loading />
        )}
      </Screen>
    );
  }

  const { kind, title, body, fromName, receivedAt, itemRef, itemTitle } = message;
  const openItem = itemRef && (() => navigation.navigate('Details', { itemId: itemRef.itemId }));
  const onward = openItem ? (
    <Button label={t('talk.inbox.openItem')} onPress={openItem} />
  ) : (
    service && (
      <Button
        label={t('talk.inbox.openService', { name: service.name })}
        onPress={() => navigation.navigate('ServiceList', { serviceId: service.id })}
      />
    )
  );
  return (
    <Screen scroll title={t('talk.inbox.message')} footer={onward}>
      <Card style={styles.card}>
        <View style={styles.head}>
          <Avatar icon={MESSAGE_ICONS[kind]} />
          <View style={styles.titles}>
            <Typography variant="heading">{title}</Typography>
            <Typography variant="small" color="muted">
              {[fromName, formatDateTime(receivedAt)].filter(Boolean).join(' · ')}
            </Typography>
          </View>
        </View>
        {body && body !== itemTitle ? <Typography selectable>{body}</Typography> : null}
      </Card>
      {itemRef && itemTitle ? (
        <Card flush>
          <ListRow
            leading={<Avatar square icon={serviceIcon(service?.icon)} />}
            title={itemTitle}
            subtitle={itemRef.itemId}
            onPress={openItem}
          />
        </Card>
      ) : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.gutter },
  head: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  titles: { flex: 1 },
});
