import type { TeamMember } from '@pindocket/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { StatusPill } from '@/components/ui/StatusPill';
import { Typography } from '@/components/ui/Typography';
import { useConfig, useService } from '@/store/config.store';
import { spacing } from '@/theme';

interface Props {
  member: TeamMember;
  serviceId: string;
}

export function MemberCard({ member, serviceId }: Props) {
  const { t } = useTranslation();
  const { user } = useConfig();
  const { userId, name, role, isCreator, hasWorked } = member;
  const fields = useService(serviceId)?.fields.filter(({ key }) => member.fields.includes(key));
  return (
    <Card accessible role="group" style={styles.card}>
      <Avatar name={name} />
      <View style={styles.words}>
        <Typography variant="strong">
          {userId === user.id ? t('talk.team.you', { name }) : name}
        </Typography>
        {role ? (
          <Typography variant="small" color="muted">
            {role}
          </Typography>
        ) : null}
        <View style={styles.parts}>
          {fields?.map(({ key, label }) => (
            <StatusPill key={key} tone="info" label={label} />
          ))}
          {isCreator && <StatusPill tone="neutral" label={t('talk.team.creator')} />}
          {hasWorked && <StatusPill tone="success" label={t('talk.team.worker')} />}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 14 },
  words: { flex: 1 },
  parts: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: spacing.sm },
});
