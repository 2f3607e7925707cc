import type { ChecklistEntry } from '@pindocket/contract';
import { Icon } from '@/components/ui/Icon';

const MARKS = {
  open: { name: 'ellipse-outline', color: 'muted' },
  pass: { name: 'checkmark-circle', color: 'tint' },
  fail: { name: 'close-circle', color: 'dangerText' },
  na: { name: 'remove-circle', color: 'muted' },
} as const;

type Props = Pick<ChecklistEntry, 'done' | 'result'>;

export function CheckMark({ done, result = 'pass' }: Props) {
  return <Icon {...MARKS[done ? result : 'open']} size={28} />;
}
