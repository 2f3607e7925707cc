import { type Draft, waitsForAnother } from '@/utils/drafts/draft';
import { DraftCard } from './DraftCard';

interface Props {
  drafts: readonly Draft[];
  isOnItem?: boolean;
}

export function DraftCards({ drafts, isOnItem }: Props) {
  return drafts.map((draft) => (
    <DraftCard
      key={draft.id}
      draft={draft}
      isWaiting={waitsForAnother(draft, drafts)}
      isOnItem={isOnItem}
    />
  ));
}
