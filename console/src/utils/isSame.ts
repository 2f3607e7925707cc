import { hashKey } from '@tanstack/react-query';

/** Compares JSON values, whatever the order of their keys. */
export const isSame = (a: unknown, b: unknown): boolean => hashKey([a]) === hashKey([b]);
