import { t } from '@/i18n';
import { formatNumber } from '@/utils/format';

export const formatDistance = (metres: number): string =>
  Math.round(metres) < 1000
    ? t('place.map.metres', { amount: formatNumber(Math.round(metres)) })
    : t('place.map.kilometres', { amount: formatNumber(Math.round(metres / 100) / 10) });
