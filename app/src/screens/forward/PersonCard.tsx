import type { Person } from '@pindocket/contract';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';

interface Props {
  person: Person;
  isOnTeam: boolean;
  onChoose: (person: Person) => void;
}

export const PersonCard = memo(function PersonCard({ person, isOnTeam, onChoose }: Props) {
  const { t } = useTranslation();
  return (
    <Card flush>
      <ListRow
        leading={<Avatar name={person.name} />}
        title={person.name}
        subtitle={[person.role, isOnTeam && t('talk.forward.onTeam')].filter(Boolean).join(' · ')}
        onPress={() => onChoose(person)}
      />
    </Card>
  );
});
