import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import { useDialogStore } from '@/store/dialog.store';
import { radius, spacing, useTheme } from '@/theme';
import { Button } from './Button';
import { Typography } from './Typography';

const variantOf = (isMain: boolean, destructive?: boolean) => {
  if (destructive) return isMain ? 'danger' : 'dangerOutline';
  return isMain ? 'primary' : 'outline';
};

export function DialogHost() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const question = useDialogStore((state) => state.question);
  if (!question) return null;
  const { title, message, options, cancelLabel, answer } = question;
  return (
    <Portal>
      <Dialog
        visible
        onDismiss={() => answer()}
        style={[styles.dialog, { backgroundColor: colors.surface, borderColor: colors.border }]}
      >
        <ScrollView
          role="alertdialog"
          aria-modal
          aria-label={title}
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          <Typography role="heading" variant="heading">
            {title}
          </Typography>
          {message ? <Typography color="muted">{message}</Typography> : null}
          <View style={styles.buttons}>
            {options.map(({ value, label, destructive }, index) => (
              <Button
                key={label}
                label={label}
                variant={variantOf(index === 0, destructive)}
                onPress={() => answer(value)}
              />
            ))}
            <Button
              variant="text"
              label={cancelLabel ?? t('common.cancel')}
              onPress={() => answer()}
            />
          </View>
        </ScrollView>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { maxHeight: '90%', borderRadius: radius.sheet, borderWidth: 1 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  buttons: { gap: spacing.sm, marginTop: spacing.md },
});
