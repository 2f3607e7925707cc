import { useTranslation } from 'react-i18next';
import type { FieldAction } from '@/components/ui/fieldParts';
import { SelectField } from '@/components/ui/SelectField';
import { useLookupScan } from '@/hooks/useLookupScan';
import { useSheet } from '@/hooks/useSheet';
import { formatValue } from '@/utils/format';
import type { InputProps } from './inputProps';
import { LookupPicker } from './LookupPicker';
import type { Target } from './TargetList';

export function LookupInput({ field, value, title, onChange, box }: InputProps) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const { scanLookup } = useLookupScan();
  const { label } = box;
  const serviceId = field.lookupServiceId ?? '';

  async function search() {
    const picked = await sheet.open<Target | null>((close) => (
      <LookupPicker
        title={label}
        serviceId={serviceId}
        selectedId={value === null ? undefined : String(value)}
        canClear={!field.required}
        onPick={close}
      />
    ));
    if (picked !== undefined) onChange(picked?.id ?? null, picked?.title);
  }

  async function scan() {
    const scanned = await scanLookup(serviceId);
    if (scanned) onChange(scanned.id, scanned.title);
  }

  const scanAction: FieldAction = {
    icon: 'qr-code-outline',
    label: t('details.field.scan', { label }),
    onPress: scan,
  };
  return (
    <SelectField
      {...box}
      value={formatValue(field, value, title)}
      icon="search-outline"
      onPress={search}
      actions={field.scannable ? [scanAction] : []}
    />
  );
}
