import { MAX_SCAN_LENGTH } from '@pindocket/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { spacing, useTheme } from '@/theme';
import { ScanStatus } from './ScanStatus';
import { type CodeHandler, useCodeGate } from './useCodeGate';
import { Viewfinder } from './Viewfinder';

export interface ScannerWords {
  title?: string;
  hint?: string;
}

interface Props extends ScannerWords {
  onCode: CodeHandler;
  onClose?: () => void;
  /** False while another screen is in front, which frees the camera. */
  isActive?: boolean;
}

export function Scanner({ title, hint, onCode, onClose, isActive = true }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  /** Undefined while the camera is in use. */
  const [typed, setTyped] = useState<string>();
  const { isBusy, refusal, sight, submit, clearRefusal } = useCodeGate(async (text, signal) => {
    const outcome = await onCode(text, signal);
    if (!outcome) setTyped(undefined);
    return outcome;
  }, isActive);
  const topBar = { title: title ?? t('place.scanner.title'), back: onClose ?? false };

  function switchInput() {
    clearRefusal();
    setTyped(typed === undefined ? '' : undefined);
  }

  if (typed !== undefined) {
    const code = typed.trim();
    const buttons = (
      <ButtonRow>
        <Button grow variant="outline" label={t('place.scanner.useCamera')} onPress={switchInput} />
        <Button
          grow
          label={t('place.scanner.useCode')}
          loading={isBusy}
          disabled={!code}
          onPress={() => submit(code)}
        />
      </ButtonRow>
    );
    return (
      <Screen {...topBar} scroll footer={buttons}>
        <TextField
          autoFocus
          autoCapitalize="characters"
          autoCorrect={false}
          enterKeyHint="go"
          maxLength={MAX_SCAN_LENGTH}
          label={t('place.scanner.code')}
          hint={t('place.scanner.codeHint')}
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={code ? () => void submit(code) : undefined}
        />
        {refusal && <ScanStatus refusal={refusal} />}
      </Screen>
    );
  }

  const typeInstead = (
    <Button
      variant="outline"
      icon="keypad-outline"
      label={t('place.scanner.typeCode')}
      onPress={switchInput}
    />
  );
  return (
    <Screen {...topBar} footer={typeInstead} contentStyle={{ backgroundColor: colors.stage }}>
      {isActive && <Viewfinder onSight={sight} />}
      <View style={styles.status}>
        <ScanStatus hint={hint} isBusy={isBusy} refusal={refusal} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  status: { position: 'absolute', left: spacing.gutter, right: spacing.gutter, bottom: spacing.lg },
});
