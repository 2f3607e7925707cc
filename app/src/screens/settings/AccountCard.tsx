import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Typography } from '@/components/ui/Typography';
import { useConfig } from '@/store/config.store';
import { useSessionStore } from '@/store/session.store';
import { spacing, useTheme } from '@/theme';
import { formatDateTime } from '@/utils/format';

export function AccountCard() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { user, installation } = useConfig();
  const registeredAt = useSessionStore((state) => state.registration?.registeredAt);
  const facts = [
    [t('settings.userId'), user.id],
    [t('settings.domainId'), installation.domainId],
    [t('settings.registered'), registeredAt && formatDateTime(registeredAt)],
  ];
  return (
    <Card style={styles.card}>
      <View style={[styles.person, { borderBottomColor: colors.border }]}>
        <Avatar name={user.name} size={56} />
        <View style={styles.fill}>
          <Typography variant="heading">{user.name}</Typography>
          <Typography variant="small" color="muted">
            {[user.role, installation.name].filter(Boolean).join(' · ')}
          </Typography>
        </View>
      </View>
      {facts.map(([label, value]) => (
        <View key={label} accessible style={styles.fact}>
          <Typography variant="small" color="muted">
            {label}
          </Typography>
          <Typography variant="label" selectable style={styles.value}>
            {value}
          </Typography>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  person: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingBottom: spacing.gutter,
    borderBottomWidth: 1,
  },
  fill: { flex: 1 },
  fact: { flexDirection: 'row', gap: spacing.gutter },
  value: { flex: 1, textAlign: 'right' },
});
