import { createContext, use } from 'react';
import { type Theme, lightTheme } from './palettes';

export * from './base';
export type { ColorName } from './palettes';

export const ActiveTheme = createContext(lightTheme);

export const useTheme = (): Theme => use(ActiveTheme);
