import { type Invitation, LIMITS } from '@pindocket/contract';
import type { ComponentProps } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/ui/TextField';

interface Props extends Omit<ComponentProps<typeof TextField>, 'label'> {
  name: keyof Invitation;
  control: Control<Invitation>;
}

export function RegisterField({ name, control, ...input }: Props) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({
    name,
    control,
    rules: { validate: (typed) => typed.trim() !== '' || t(`register.missing.${name}`) },
  });
  return (
    <TextField
      ref={ref}
      label={t(`register.labels.${name}`)}
      value={value}
      onChangeText={onChange}
      error={fieldState.error?.message}
      maxLength={LIMITS.nameLength}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="next"
      {...input}
    />
  );
}
