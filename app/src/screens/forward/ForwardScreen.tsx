import type { Person } from '@pindocket/contract';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Loading } from '@/components/ui/Loading';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { useForward } from '@/hooks/useForward';
import { useItemDetails } from '@/hooks/useItemDetails';
import { usePeople } from '@/hooks/usePeople';
import type { ScreenProps } from '@/navigation/types';
import { useConfig } from '@/store/config.store';
import { spacing } from '@/theme';
import { ForwardForm } from './ForwardForm';
import { PersonCard } from './PersonCard';

export function ForwardScreen({ route }: ScreenProps<'Forward'>) {
  const { itemId } = route.params;
  const { t } = useTranslation();
  const { user } = useConfig();
  const [search, setSearch] = useState('');
  const [recipient, setRecipient] = useState<Person>();
  const { people, isLoading, error, refresh } = usePeople(search);
  const forward = useForward(itemId);
  const team = useItemDetails(itemId).details?.team;

  const colleagues = useMemo(() => {
    const teamIds = new Set(team?.map(({ userId }) => userId));
    return people
      .filter(({ userId }) => userId !== user.id)
      .map((person) => ({ key: person.userId, person, isOnTeam: teamIds.has(person.userId) }))
      .sort((a, b) => Number(b.isOnTeam) - Number(a.isOnTeam));
  }, [people, team, user.id]);

  if (recipient) {
    return (
      <ForwardForm
        itemId={itemId}
        recipient={recipient}
        forward={forward}
        onChange={() => setRecipient(undefined)}
      />
    );
  }
  return (
    <Screen title={t('talk.forward.title')} subtitle={itemId}>
      <SearchField
        label={t('talk.forward.search')}
        value={search}
        onChangeText={setSearch}
        style={styles.search}
      />
      <FlatList
        data={colleagues}
        renderItem={({ item }) => (
          <PersonCard person={item.person} isOnTeam={item.isOnTeam} onChoose={setRecipient} />
        )}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.people}
        ListEmptyComponent={
          error ? (
            <ErrorState error={error} onRetry={refresh} />
          ) : isLoading ? (
            <Loading />
          ) : (
            <EmptyState
              icon="people-outline"
              title={t('talk.forward.nobody')}
              message={t('talk.forward.nobodyNext')}
            />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { margin: spacing.gutter, marginBottom: spacing.xs },
  people: { flexGrow: 1, gap: spacing.sm, padding: spacing.gutter, paddingTop: spacing.sm },
});
