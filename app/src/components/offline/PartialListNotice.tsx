import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';

export function PartialListNotice() {
  const { t } = useTranslation();
  return <Notice icon="phone-portrait-outline" message={t('offline.partialList')} />;
}
