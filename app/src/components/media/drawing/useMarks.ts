import { useCallback, useState } from 'react';
import type { Mark } from './marks';

export function useMarks() {
  const [marks, setMarks] = useState<readonly Mark[]>([]);
  return {
    marks,
    add: useCallback((mark: Mark) => setMarks((before) => [...before, mark]), []),
    undo: () => setMarks((before) => before.slice(0, -1)),
    clear: () => setMarks([]),
  };
}
