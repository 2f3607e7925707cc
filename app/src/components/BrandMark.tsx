import Svg, { Path, Rect } from 'react-native-svg';
import { useTheme } from '@/theme';

export function BrandMark({ size }: { size: number }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={26} fill={colors.brand} />
      <Path
        d="M50 16c-14.4 0-26 11.4-26 25.6 0 15.8 16.9 34.3 23.5 41a3.5 3.5 0 0 0 5 0C59.1 75.9 76 57.4 76 41.6 76 27.4 64.4 16 50 16Z"
        fill={colors.mark}
      />
      <Path
        d="m39 42.5 8 8 14.5-16"
        fill="none"
        stroke={colors.brand}
        strokeWidth={6.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
