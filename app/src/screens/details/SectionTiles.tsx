import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { progressOf } from '@/components/checklist/checklistState';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Typography } from '@/components/ui/Typography';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAttachmentsSummary } from '@/hooks/useAttachmentsSummary';
import type { ShownDetails } from '@/offline/outbox/overlay';
import { useConfig } from '@/store/config.store';
import { spacing } from '@/theme';
import { formatNumber } from '@/utils/format';

/** Room for "Attachments". Narrow screens and large type get two tiles a row, not three. */
const LEAST_WIDTH = 100;
const UNKNOWN = '–';

interface Props {
  details: ShownDetails;
  /** Without them only the record is on the phone, and a count of 0 would be a guess. */
  hasParts: boolean;
}

export function SectionTiles({ details, hasParts }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { fontScale } = useWindowDimensions();
  const { layouts } = useConfig();
  const attachments = useAttachmentsSummary(details);
  const { item, comments, checklist, team, borrowedLocation } = details;

  const known = (summary: string) => (hasParts ? summary : UNKNOWN);
  const counts = progressOf(checklist);
  const progress =
    counts.total > 0 ? t('details.sections.progress', counts) : t('details.sections.none');
  const plan = layouts.find(({ id }) => id === item.layoutPin?.layoutId);
  const isLocated = Boolean(item.location ?? borrowedLocation);
  const tiles = [
    ['Attachments', 'images-outline', known(attachments)],
    ['Comments', 'chatbubbles-outline', known(formatNumber(comments.length))],
    ['Checklist', 'checkbox-outline', known(progress)],
    ['Team', 'people-outline', known(formatNumber(team.length))],
    ['Layout', 'grid-outline', plan?.name ?? t('details.sections.noPin')],
    ['Map', 'map-outline', t(`details.sections.${isLocated ? 'located' : 'notLocated'}`)],
  ] as const;

  return (
    <View style={styles.tiles}>
      {tiles.map(([screen, icon, summary]) => {
        const name = t(`details.sections.${screen}`);
        return (
          <Card
            key={screen}
            flush
            aria-label={`${name}, ${summary}`}
            onPress={() => navigation.navigate(screen, { itemId: item.id })}
            style={[styles.tile, { minWidth: LEAST_WIDTH * fontScale }]}
          >
            <Icon name={icon} />
            <Typography variant="label" numberOfLines={1}>
              {name}
            </Typography>
            <Typography variant="small" color="muted" numberOfLines={1} style={styles.summary}>
              {summary}
            </Typography>
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    width: '30%',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: 9,
  },
  summary: { maxWidth: '100%' },
});
