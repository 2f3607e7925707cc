import { Icon, type IconName, isIconName } from './Icon';

/** The Material names that Paper and its date picker ask for by themselves. */
const MATERIAL: Record<string, IconName> = {
  check: 'checkmark',
  'chevron-left': 'chevron-back',
  'chevron-right': 'chevron-forward',
  'menu-down': 'caret-down',
  'menu-up': 'caret-up',
  'calendar-blank': 'calendar-outline',
};

export function paperIcon({ name, size, color }: { name: string; size: number; color?: string }) {
  const ionicon = MATERIAL[name] ?? name;
  return isIconName(ionicon) ? <Icon name={ionicon} size={size} tint={color} /> : null;
}
