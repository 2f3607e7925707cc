import { useEffect, useRef, useState } from 'react';
import { type LayoutChangeEvent, type ScrollView, useWindowDimensions } from 'react-native';
import { spacing } from '@/theme';

/** A list that is narrowed by a chip out of sight would look as if items were missing. */
export function useChipInView(selectedId: string | undefined) {
  const { width } = useWindowDimensions();
  const row = useRef<ScrollView>(null);
  const [ends, setEnds] = useState<Record<string, number>>({});
  const overhang = (ends[selectedId ?? ''] ?? 0) + spacing.gutter - width;

  useEffect(() => {
    if (overhang > 0) row.current?.scrollTo({ x: overhang });
  }, [overhang]);

  const measure = (id: string, { nativeEvent: { layout } }: LayoutChangeEvent) =>
    setEnds((known) => ({ ...known, [id]: layout.x + layout.width }));

  return { row, measure };
}
