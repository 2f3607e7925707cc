import { memo } from 'react';
import { Path } from 'react-native-svg';
import { type Mark, outlineOf } from './marks';

interface Props {
  mark: Mark;
}

export const MarkPath = memo(function MarkPath({ mark }: Props) {
  return (
    <Path
      d={outlineOf(mark)}
      fill="none"
      stroke={mark.colour}
      strokeWidth={mark.thickness}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
});
