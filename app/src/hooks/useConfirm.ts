import { type Question, ask } from '@/store/dialog.store';

interface Confirmation extends Omit<Question<true>, 'options'> {
  confirmLabel: string;
  destructive?: boolean;
}

async function confirm({ confirmLabel, destructive, ...question }: Confirmation): Promise<boolean> {
  const options = [{ value: true, label: confirmLabel, destructive }];
  return (await ask({ ...question, options })) ?? false;
}

export const useConfirm = () => confirm;
