import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { type ColorName, useTheme } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

export const isIconName = (name: string): name is IconName => name in Ionicons.glyphMap;

/** The outline icon for a name that the administrator chose. */
export function serviceIcon(name: string | undefined): IconName {
  const outline = `${name}-outline`;
  return isIconName(outline) ? outline : 'folder-outline';
}

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** In place of `color`, for a colour of the theme that has no name there, such as a tone's. */
  tint?: string;
}

/** Always decoration: the control around it carries the label. */
export const Icon = memo(function Icon({ name, size = 22, color = 'tint', tint }: Props) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={tint ?? colors[color]} />;
});
