import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { TOOLS, type Tool } from '@/components/media/drawing/marks';
import { TOUCH_TARGET, radius, spacing, useTheme } from '@/theme';
import { mediaColors } from '@/theme/media';

const INKS = ['red', 'yellow'] as const;
export type Ink = (typeof INKS)[number];

const ICONS = { pen: 'pencil', arrow: 'arrow-forward', circle: 'ellipse-outline' } as const;

interface Props {
  tool: Tool;
  ink: Ink;
  onTool: (tool: Tool) => void;
  onInk: (ink: Ink) => void;
}

export function BrushBar({ tool, ink, onTool, onInk }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <>
      <Typography variant="small" color="muted" centered>
        {t(`media.toolHints.${tool}`)}
      </Typography>
      <View style={styles.bar}>
        <View role="radiogroup" aria-label={t('media.tool')} style={styles.group}>
          {TOOLS.map((each) => (
            <IconButton
              key={each}
              role="radio"
              aria-checked={each === tool}
              icon={ICONS[each]}
              label={t(`media.tools.${each}`)}
              color={each === tool ? 'onPrimary' : 'tint'}
              fill={each === tool ? 'primary' : 'well'}
              onPress={() => onTool(each)}
            />
          ))}
        </View>
        <View role="radiogroup" aria-label={t('media.ink')} style={styles.group}>
          {INKS.map((each) => (
            <Touchable
              key={each}
              role="radio"
              aria-checked={each === ink}
              aria-label={t(`media.inks.${each}`)}
              onPress={() => onInk(each)}
              style={[styles.ring, { borderColor: each === ink ? colors.tint : colors.border }]}
            >
              <View style={[styles.swatch, { backgroundColor: mediaColors[each] }]}>
                {each === ink && (
                  <Icon name="checkmark" size={20} color={ink === 'red' ? 'onStage' : 'onAccent'} />
                )}
              </View>
            </Touchable>
          ))}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', justifyContent: 'space-between' },
  group: { flexDirection: 'row', gap: spacing.sm },
  ring: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    padding: spacing.xs,
    borderWidth: 2,
    borderRadius: radius.round,
  },
  swatch: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
});
