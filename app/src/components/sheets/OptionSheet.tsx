import { Avatar } from '@/components/ui/Avatar';
import { Icon, type IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useTheme } from '@/theme';
import { Sheet } from './Sheet';

interface Props<Value> {
  title: string;
  options: readonly { value: Value; label: string; hint?: string; icon?: IconName }[];
  /** Makes it a choice among radio buttons, of which `null` ticks none. Without this it is a menu. */
  selected?: Value | null;
  onPick: (value: Value) => void;
}

export function OptionSheet<Value>({ title, options, selected, onPick }: Props<Value>) {
  const { colors } = useTheme();
  const isChoice = selected !== undefined;
  return (
    <Sheet title={title} flush>
      {options.map(({ value, label, hint, icon }, index) => (
        <ListRow
          key={index}
          role={isChoice ? 'radio' : 'button'}
          aria-checked={isChoice ? value === selected : undefined}
          title={label}
          subtitle={hint}
          divided={index > 0}
          leading={icon && <Avatar square size={42} icon={icon} />}
          trailing={value === selected ? <Icon name="checkmark" /> : null}
          style={value === selected && { backgroundColor: colors.highlight }}
          onPress={() => onPick(value)}
        />
      ))}
    </Sheet>
  );
}
