import { LIMITS } from '@pindocket/contract';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DrawingSurface } from '@/components/media/drawing/DrawingSurface';
import { type Brush, isStroke } from '@/components/media/drawing/marks';
import { useMarks } from '@/components/media/drawing/useMarks';
import { useSnapshot } from '@/components/media/drawing/useSnapshot';
import { FailedWorkButton } from '@/components/offline/FailedWorkButton';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { Typography } from '@/components/ui/Typography';
import { saveSnapshot } from '@/device/media/pictures';
import { useCaptures } from '@/hooks/useCaptures';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import type { ScreenProps } from '@/navigation/types';
import { endSigning } from '@/store/signing.store';
import { radius, spacing, useTheme } from '@/theme';
import { mediaColors } from '@/theme/media';
import { showToast } from '@/utils/toast';

const SIZE = { width: 1200, height: 1000 };
const PEN: Brush = { tool: 'pen', colour: mediaColors.ink, thickness: 9 };

export function SignatureScreen({ route }: ScreenProps<'Signature'>) {
  const { itemId, actionLabel } = route.params;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { saveSignature } = useCaptures({ itemId });
  const { marks, add, clear } = useMarks();
  const { snapshot, hiddenCopy } = useSnapshot();
  const [name, setName] = useState('');
  const isSigned = marks.some(isStroke);
  const leave = useDiscardGuard(isSigned, t('media.discardSignature'));

  useEffect(() => () => endSigning(false), []);

  const save = useMutation({
    async mutationFn() {
      const picture = await saveSnapshot(await snapshot({ size: SIZE, marks }), SIZE, 'png');
      await saveSignature(picture, name.trim() || undefined);
      // An action reports its own outcome.
      if (!actionLabel) showToast(t('media.signatureSaved'));
      endSigning(true);
      leave();
    },
  });

  return (
    <Screen
      title={t('media.types.signature')}
      banner={false}
      actions={<FailedWorkButton />}
      footer={
        <ButtonRow>
          <Button
            grow
            variant="outline"
            label={t('common.clear')}
            disabled={marks.length === 0 || save.isPending}
            onPress={clear}
          />
          <Button
            grow
            label={t('common.save')}
            disabled={!isSigned}
            loading={save.isPending}
            onPress={() => save.mutateAsync()}
          />
        </ButtonRow>
      }
      contentStyle={styles.clipped}
    >
      {hiddenCopy}
      <View style={[styles.form, { backgroundColor: colors.page }]}>
        {actionLabel ? (
          <Typography>{t('media.signFor', { action: actionLabel, item: itemId })}</Typography>
        ) : null}
        <TextField
          label={t('media.signerName')}
          value={name}
          onChangeText={setName}
          maxLength={LIMITS.nameLength}
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="done"
        />
        <View style={styles.pad}>
          <DrawingSurface
            size={SIZE}
            brush={PEN}
            marks={marks}
            onMark={add}
            label={t('media.signaturePad')}
          >
            <View style={[styles.paper, { borderColor: colors.outline }]}>
              <Typography variant="small" centered style={styles.line}>
                {t('media.signHere')}
              </Typography>
            </View>
          </DrawingSurface>
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  clipped: { overflow: 'hidden' },
  form: { flex: 1, gap: spacing.gutter, padding: spacing.gutter },
  pad: { width: '100%', aspectRatio: SIZE.width / SIZE.height },
  paper: {
    flex: 1,
    justifyContent: 'flex-end',
    padding: spacing.lg,
    borderWidth: 1,
    borderRadius: radius.card,
    backgroundColor: mediaColors.paper,
  },
  line: {
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: mediaColors.guide,
    color: mediaColors.guide,
  },
});
