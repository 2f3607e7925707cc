import { maxLengthOf } from '@pindocket/contract';
import { useTranslation } from 'react-i18next';
import type { FieldAction } from '@/components/ui/fieldParts';
import { TextField } from '@/components/ui/TextField';
import { useScanner } from '@/hooks/useScanner';
import type { InputProps } from './inputProps';

const COUNT_FROM_SHARE = 0.8;

/** Text past the limit is counted and refused, never cut, so a long paste loses nothing unseen. */
export function WordsInput({ field, value, onChange, box, inputRef }: InputProps) {
  const { t } = useTranslation();
  const { scan } = useScanner();
  const text = String(value ?? '');
  const max = maxLengthOf(field);
  const scanLabel = t('details.field.scan', { label: box.label });
  const scanAction: FieldAction = {
    icon: 'qr-code-outline',
    label: scanLabel,
    async onPress() {
      const scanned = await scan({ title: scanLabel });
      if (scanned !== null) onChange(scanned.trim());
    },
  };

  return (
    <TextField
      {...box}
      ref={inputRef}
      value={text}
      onChangeText={(typed) => onChange(typed === '' ? null : typed)}
      multiline={field.multiline}
      autoCorrect={!field.scannable}
      autoCapitalize={field.scannable ? 'none' : 'sentences'}
      hint={text.length > max * COUNT_FROM_SHARE ? `${text.length} / ${max}` : box.hint}
      actions={field.scannable ? [scanAction] : []}
    />
  );
}
