import { Icon, isIconName } from './Icon';

export function paperIcon({ name, size, color }: { name: string; size: number; color?: string }) {
  return isIconName(name) ? <Icon name={name} size={size} tint={color} /> : null;
}
