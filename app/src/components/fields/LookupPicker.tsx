import { PEOPLE } from '@pindocket/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PartialListNotice } from '@/components/offline/PartialListNotice';
import { Sheet } from '@/components/sheets/Sheet';
import { Button } from '@/components/ui/Button';
import { SearchField } from '@/components/ui/SearchField';
import { useItemList } from '@/hooks/useItemList';
import { useLookupScan } from '@/hooks/useLookupScan';
import { usePeople } from '@/hooks/usePeople';
import { useService } from '@/store/config.store';
import { spacing } from '@/theme';
import { describeItem } from '@/utils/itemWords';
import { type Choosing, type Target, TargetList } from './TargetList';

function People({ search, ...choosing }: Choosing & { search: string }) {
  const { people, ...state } = usePeople(search);
  const targets = people.map(({ userId, name, role }) => ({ id: userId, title: name, hint: role }));
  return <TargetList targets={targets} arePeople {...state} {...choosing} />;
}

function Items({
  search,
  serviceId,
  ...choosing
}: Choosing & { search: string; serviceId: string }) {
  const service = useService(serviceId);
  const { items, isPartial, ...state } = useItemList(serviceId, { search });
  const targets = items.map((item) => ({
    id: item.id,
    title: item.title,
    hint: [item.id, ...(service ? describeItem(service, item) : [])].join(' · '),
  }));
  const notice = isPartial && <PartialListNotice />;
  return <TargetList targets={targets} notice={notice} {...state} {...choosing} />;
}

interface Props {
  title: string;
  serviceId: string;
  selectedId: string | undefined;
  canClear: boolean;
  onPick: (target: Target | null) => void;
}

export function LookupPicker({ title, serviceId, selectedId, canClear, onPick }: Props) {
  const { t } = useTranslation();
  const { scanLookup } = useLookupScan();
  const [search, setSearch] = useState('');
  const list = { search, selectedId, onPick };

  async function scan() {
    const scanned = await scanLookup(serviceId);
    if (scanned) onPick(scanned);
  }

  const clear = canClear && selectedId !== undefined && (
    <Button variant="outline" label={t('common.clear')} onPress={() => onPick(null)} />
  );
  return (
    <Sheet title={title} tall flush footer={clear}>
      <SearchField
        label={t('details.picker.search')}
        value={search}
        onChangeText={setSearch}
        action={{ icon: 'qr-code-outline', label: t('details.picker.scan'), onPress: scan }}
        style={styles.search}
      />
      {serviceId === PEOPLE ? <People {...list} /> : <Items serviceId={serviceId} {...list} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
});
