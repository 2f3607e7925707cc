import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BrandMark } from '@/components/BrandMark';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Typography } from '@/components/ui/Typography';
import { spacing } from '@/theme';
import { RegisterField } from './RegisterField';
import { useRegisterForm } from './useRegisterForm';

export function RegisterScreen() {
  const { t } = useTranslation();
  const form = useRegisterForm();
  const { control, setFocus, submit } = form;
  return (
    <Screen scroll ground="surface" contentStyle={styles.content}>
      <View style={styles.brand}>
        <BrandMark size={52} />
        <Typography variant="title">{t('common.appName')}</Typography>
      </View>
      <View>
        <Typography role="heading" variant="display">
          {t('register.title')}
        </Typography>
        <Typography color="muted">{t('register.lead')}</Typography>
      </View>
      {form.hasSessionEnded && <Notice tone="warning" message={t('register.sessionEnded')} />}
      <RegisterField
        name="domainId"
        control={control}
        inputMode="url"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('userId')}
      />
      <RegisterField
        name="userId"
        control={control}
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('code')}
      />
      <RegisterField
        name="code"
        control={control}
        autoCapitalize="characters"
        autoComplete="one-time-code"
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
      {form.failure ? <Notice tone="danger" message={form.failure} /> : null}
      <View style={styles.buttons}>
        <Button label={t('register.submit')} loading={form.isSubmitting} onPress={submit} />
        <Button
          variant="outline"
          icon="qr-code-outline"
          label={t('register.scan')}
          disabled={form.isSubmitting}
          onPress={form.scanInvitation}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.gutter, paddingHorizontal: spacing.lg, paddingTop: spacing.xxl },
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginBottom: spacing.xs },
  buttons: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
});
