import type { DataItem } from '@pindocket/contract';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ItemCard } from '@/components/ItemCard';
import { Button } from '@/components/ui/Button';
import { Typography } from '@/components/ui/Typography';
import type { ItemLink } from '@/hooks/details/usePageLinks';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useItemList } from '@/hooks/useItemList';
import { TOUCH_TARGET, spacing } from '@/theme';
import { describeError } from '@/utils/describeError';
import { newItemTitle } from '@/utils/itemWords';

const SHOWN = 3;

interface Props {
  link: ItemLink;
}

/** A page link's items on the page itself, so that a scanned label leads straight to its jobs. */
export function InlineLink({ link }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { label, target, conditions } = link;
  const { items, isLoading, isPartial, error } = useItemList(target.id, { conditions });
  const openItem = useCallback(
    ({ id }: DataItem) => navigation.push('Details', { itemId: id }),
    [navigation],
  );

  if (items.length === 0 && !target.canCreate && !error) return null;

  function whyEmpty() {
    if (isLoading) return t('common.loading');
    if (error) return describeError(error);
    return t(`details.links.${isPartial ? 'nothingHeld' : 'nothing'}`);
  }

  return (
    <View role="group" aria-label={label} style={styles.link}>
      <View style={styles.head}>
        <View style={styles.words}>
          <Typography role="heading" variant="strong">
            {label}
          </Typography>
          {items.length === 0 && (
            <Typography variant="small" color="muted">
              {whyEmpty()}
            </Typography>
          )}
        </View>
        {target.canCreate && (
          <Button
            variant="text"
            icon="add"
            label={t('details.links.new')}
            aria-label={newItemTitle(target)}
            onPress={link.create}
          />
        )}
      </View>
      {items.slice(0, SHOWN).map((item) => (
        <ItemCard key={item.id} item={item} onPress={openItem} />
      ))}
      {items.length > SHOWN && (
        <Button variant="text" label={t('details.links.showAll')} onPress={link.open} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  link: { gap: spacing.sm },
  head: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: -spacing.xs,
  },
  words: { flex: 1 },
});
