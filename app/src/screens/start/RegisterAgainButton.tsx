import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { useConfirm } from '@/hooks/useConfirm';
import { abandonSession } from '@/store/session.store';

/** The way out of a start that cannot finish. */
export function RegisterAgainButton() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const label = t('start.registerAgain');

  async function registerAgain() {
    const question = {
      title: t('start.registerAgainTitle'),
      message: t('start.registerAgainMessage'),
    };
    if (await confirm({ ...question, confirmLabel: label })) await abandonSession();
  }

  return <Button variant="text" label={label} onPress={registerAgain} />;
}
