import type { IconType } from 'react-icons';
import * as io from 'react-icons/io5';

/** The icons on offer. A configuration file may name any other Ionicon, which only phones draw. */
const ICONS: Record<string, IconType> = {
  'alert-circle': io.IoAlertCircleOutline,
  bed: io.IoBedOutline,
  build: io.IoBuildOutline,
  bulb: io.IoBulbOutline,
  business: io.IoBusinessOutline,
  calendar: io.IoCalendarOutline,
  car: io.IoCarOutline,
  cart: io.IoCartOutline,
  clipboard: io.IoClipboardOutline,
  cog: io.IoCogOutline,
  construct: io.IoConstructOutline,
  cube: io.IoCubeOutline,
  'document-text': io.IoDocumentTextOutline,
  flame: io.IoFlameOutline,
  flash: io.IoFlashOutline,
  folder: io.IoFolderOutline,
  hammer: io.IoHammerOutline,
  'hand-left': io.IoHandLeftOutline,
  'hand-right': io.IoHandRightOutline,
  key: io.IoKeyOutline,
  leaf: io.IoLeafOutline,
  location: io.IoLocationOutline,
  medkit: io.IoMedkitOutline,
  people: io.IoPeopleOutline,
  'shield-checkmark': io.IoShieldCheckmarkOutline,
  speedometer: io.IoSpeedometerOutline,
  thermometer: io.IoThermometerOutline,
  trash: io.IoTrashOutline,
  warning: io.IoWarningOutline,
  water: io.IoWaterOutline,
};

export const ICON_NAMES = Object.keys(ICONS);

interface Props {
  name: string;
  size?: number;
}

export function ServiceIcon({ name, size = 18 }: Props) {
  const Icon = ICONS[name] ?? io.IoFolderOutline;
  return <Icon size={size} aria-hidden />;
}
