import type { ChecklistEntry } from '@pindocket/contract';
import { CheckList, progressOf } from '@/components/records/CheckList';
import { Section } from '@/components/ui/Section';

interface Props {
  checklist: ChecklistEntry[];
}

export function ChecklistSection({ checklist }: Props) {
  return (
    <Section title="Checklist" description={progressOf(checklist)}>
      <CheckList checklist={checklist} />
    </Section>
  );
}
