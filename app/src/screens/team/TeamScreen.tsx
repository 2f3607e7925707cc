import { useTranslation } from 'react-i18next';
import { ItemPartFallback } from '@/components/ItemPartFallback';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useItemDetails } from '@/hooks/useItemDetails';
import type { ScreenProps } from '@/navigation/types';
import { MemberCard } from './MemberCard';

export function TeamScreen({ route }: ScreenProps<'Team'>) {
  const { t } = useTranslation();
  const state = useItemDetails(route.params.itemId);
  const title = t('talk.team.title');
  if (!state.details || !state.hasParts) return <ItemPartFallback title={title} state={state} />;

  const { team, item } = state.details;
  return (
    <Screen scroll title={title} subtitle={item.id}>
      {team.length === 0 && (
        <EmptyState
          icon="people-outline"
          title={t('talk.team.empty')}
          message={t('talk.team.emptyNext')}
        />
      )}
      {team.map((member) => (
        <MemberCard key={member.userId} member={member} serviceId={item.serviceId} />
      ))}
    </Screen>
  );
}
