import { useEffect } from 'react';
import { onOwnWork } from '@/offline/items';
import { holdPlansFor } from '@/offline/plans';

export function HeldPlansListener() {
  useEffect(() => onOwnWork((work) => void holdPlansFor(work.map(({ item }) => item))), []);
  return null;
}
