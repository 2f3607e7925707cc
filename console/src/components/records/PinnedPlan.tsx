import type { Layout, LayoutPin } from '@pindocket/contract';
import { IoLocationSharp } from 'react-icons/io5';
import classes from './PinnedPlan.module.css';

interface Props {
  plan: Layout;
  pin?: Pick<LayoutPin, 'x' | 'y'>;
}

export function PinnedPlan({ plan, pin }: Props) {
  return (
    <div className={classes.plan}>
      <img
        src={plan.imageUrl}
        alt={`Plan of ${plan.name}`}
        width={plan.widthPx}
        height={plan.heightPx}
        draggable={false}
      />
      {pin && (
        <IoLocationSharp
          role="img"
          aria-label="Pin"
          style={{ left: `${pin.x * 100}%`, top: `${pin.y * 100}%` }}
        />
      )}
    </div>
  );
}
