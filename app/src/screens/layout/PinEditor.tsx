import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { OptionSheet } from '@/components/sheets/OptionSheet';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Loading } from '@/components/ui/Loading';
import { Screen } from '@/components/ui/Screen';
import { Typography } from '@/components/ui/Typography';
import { useOpeningPlan } from '@/hooks/useOpeningPlan';
import { useSheet } from '@/hooks/useSheet';
import type { ShownDetails } from '@/offline/outbox/overlay';
import { useConfig } from '@/store/config.store';
import { PlanView } from './PlanView';
import { usePinDraft } from './usePinDraft';

interface Props {
  details: ShownDetails;
}

function hintFor({ item, rights, unsentPin }: ShownDetails) {
  if (!rights.contribute) return item.layoutPin ? 'readOnly' : 'unpinned';
  if (unsentPin) return unsentPin.state === 'failed' ? 'refused' : 'waiting';
  if (item.closedAt) return 'closed';
  return item.layoutPin ? 'move' : 'drop';
}

export function PinEditor({ details }: Props) {
  const { t } = useTranslation();
  const { item, rights } = details;
  const mayPin = rights.contribute && !item.closedAt;
  const { layouts } = useConfig();
  const sheet = useSheet();
  const openingId = useOpeningPlan(item);
  const [chosenId, setChosenId] = useState<string>();
  const { draft, drop, save } = usePinDraft(item.id);
  const pin = draft ?? item.layoutPin;
  const plan = layouts.find(({ id }) => id === (chosenId ?? openingId)) ?? layouts[0];

  if (!plan || openingId === undefined) {
    return (
      <Screen title={t('place.layout.title')}>
        {plan ? (
          <Loading />
        ) : (
          <EmptyState
            icon="grid-outline"
            title={t('place.layout.none')}
            message={t('place.layout.noneHint')}
          />
        )}
      </Screen>
    );
  }

  const choosePlan = async () => {
    const options = layouts.map(({ id, name }) => ({
      value: id,
      label: name,
      hint: id === pin?.layoutId ? t('place.layout.pinnedHere', { itemId: item.id }) : undefined,
    }));
    const picked = await sheet.open<string>((close) => (
      <OptionSheet
        title={t('place.layout.choosePlan')}
        options={options}
        selected={plan.id}
        onPick={close}
      />
    ));
    if (picked) setChosenId(picked);
  };

  const isDraftHere = draft?.layoutId === plan.id;
  return (
    <Screen
      title={plan.name}
      subtitle={item.id}
      ground="well"
      actions={
        layouts.length > 1 && (
          <IconButton
            icon="layers-outline"
            label={t('place.layout.choosePlan')}
            onPress={choosePlan}
          />
        )
      }
      footer={
        <ButtonRow>
          <Typography aria-live="polite" variant="small" color="muted" style={styles.hint}>
            {t(`place.layout.${isDraftHere ? 'unsaved' : hintFor(details)}`)}
          </Typography>
          {mayPin && (
            <Button
              label={t('common.save')}
              disabled={!isDraftHere}
              style={styles.save}
              onPress={save}
            />
          )}
        </ButtonRow>
      }
    >
      <PlanView
        key={plan.id}
        plan={plan}
        itemId={item.id}
        ownPin={pin?.layoutId === plan.id ? pin : undefined}
        onDrop={mayPin ? (point) => drop({ layoutId: plan.id, ...point }) : undefined}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  hint: { flex: 1 },
  save: { minWidth: 130 },
});
