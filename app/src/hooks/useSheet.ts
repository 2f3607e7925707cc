import { presentSheet } from '@/store/sheet.store';

const sheet = { open: presentSheet };

export const useSheet = () => sheet;
