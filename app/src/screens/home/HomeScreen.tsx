import { serviceIcon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { useConfig } from '@/store/config.store';

export function HomeScreen() {
  const { installation, services } = useConfig();
  return (
    <Screen scroll title={installation.name} back={false}>
      {services.map(({ id, name, icon }) => (
        <ListRow key={id} title={name} icon={serviceIcon(icon)} />
      ))}
    </Screen>
  );
}
