import { t } from '@/i18n';
import { ExplainedError } from '@/utils/describeError';

export function explainNotStored(cause: unknown): never {
  throw new ExplainedError(t('offline.notStored'), { cause });
}
