import type { FieldDef } from '@pindocket/contract';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { StatusPill } from '@/components/ui/StatusPill';
import { Typography } from '@/components/ui/Typography';
import { useDraftReview } from '@/hooks/details/useDraftReview';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDraftPhotos } from '@/hooks/useDraftPhotos';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useService } from '@/store/config.store';
import { TOUCH_TARGET, spacing } from '@/theme';
import type { Draft } from '@/utils/drafts/draft';
import { formatValue } from '@/utils/format';
import { newItemTitle } from '@/utils/itemWords';
import { ShareDraft } from './ShareDraft';

interface Props {
  draft: Draft;
  /** An earlier draft of its item must go first. */
  isWaiting: boolean;
  /** Shown on its item's own page, which need not be named or opened. */
  isOnItem?: boolean;
}

export const DraftCard = memo(function DraftCard({ draft, isWaiting, isOnItem }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const service = useService(draft.serviceId);
  const review = useDraftReview(draft);
  const photoCount = useDraftPhotos(draft.id).length;
  const { id, serviceId, base, values, titles } = draft;

  let name: string = t('details.drafts.changes');
  if (draft.kind === 'new') name = newItemTitle(service);
  if (draft.kind === 'action') name = draft.action.label;
  const entered = draft.fields.filter(
    ({ key }) => draft.kind === 'edit' || (values[key] ?? null) !== null,
  );
  const valueOf = (field: FieldDef) =>
    formatValue(field, values[field.key], titles[field.key]) || t('details.empty');
  const fullName = [name, base?.id].join(' ').trim();
  const lines = [fullName, ...entered.map((field) => `${field.label}: ${valueOf(field)}`)];
  // The action may ask for other inputs by now.
  const action =
    draft.kind === 'action' && service?.actions.find((now) => now.id === draft.action.id);
  const open = () =>
    base
      ? navigation.push('Details', { itemId: base.id })
      : navigation.push('NewItem', { serviceId, draftId: id });

  return (
    <Card
      role="group"
      aria-label={t('details.drafts.card', { name: fullName })}
      style={styles.card}
    >
      <View style={styles.row}>
        <Typography variant="strong" style={styles.fill}>
          {name}
        </Typography>
        <StatusPill label={t('details.drafts.pill')} tone={review.reason ? 'danger' : 'warning'} />
      </View>
      {base && !isOnItem && (
        <Typography variant="small" color="muted" numberOfLines={2}>
          {base.id} · {base.title}
        </Typography>
      )}
      {entered.map((field) => (
        <Typography
          key={field.key}
          variant="small"
          selectable
          numberOfLines={isOnItem ? 2 : undefined}
        >
          <Typography variant="small" color="muted">
            {field.label}:{' '}
          </Typography>
          {valueOf(field)}
        </Typography>
      ))}
      {photoCount > 0 && (
        <Typography variant="small">{t('details.drafts.photos', { count: photoCount })}</Typography>
      )}
      {isWaiting && (
        <Typography variant="small" color="muted">
          {t('details.drafts.waits')}
        </Typography>
      )}
      {review.reason && <Notice tone="danger" message={review.reason} />}
      {review.reason && <ShareDraft draftId={id} text={lines.join('\n')} />}
      <View style={[styles.row, styles.buttons]}>
        <IconButton
          icon="trash-outline"
          size={22}
          color="dangerText"
          label={t('common.discard')}
          disabled={review.isBusy}
          onPress={() => review.discard(draft)}
        />
        <View style={styles.fill} />
        {action && action.inputs.length + draft.fields.length > 0 && (
          <Button
            variant="text"
            label={t('details.drafts.edit')}
            disabled={review.isBusy}
            onPress={() => review.editInputs({ ...draft, action })}
          />
        )}
        {service && !isOnItem && (
          <Button
            variant="text"
            label={t('details.open')}
            disabled={review.isBusy}
            onPress={open}
          />
        )}
        {isOnline && !isWaiting && (
          <Button
            variant="outline"
            label={t('common.send')}
            loading={review.isSending}
            disabled={review.isBusy && !review.isSending}
            onPress={() => review.sendOne(draft)}
            style={styles.send}
          />
        )}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  buttons: { flexWrap: 'wrap', marginStart: -spacing.md },
  fill: { flex: 1 },
  send: { minHeight: TOUCH_TARGET },
});
