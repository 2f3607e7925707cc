import { useTranslation } from 'react-i18next';
import { ItemPartFallback } from '@/components/ItemPartFallback';
import { useItemDetails } from '@/hooks/useItemDetails';
import type { ScreenProps } from '@/navigation/types';
import { PinEditor } from './PinEditor';

export function LayoutScreen({ route }: ScreenProps<'Layout'>) {
  const { t } = useTranslation();
  const { details, ...state } = useItemDetails(route.params.itemId);
  if (!details) return <ItemPartFallback title={t('place.layout.title')} state={state} />;
  return <PinEditor details={details} />;
}
