import { randomId } from '@mantine/hooks';
import { useState } from 'react';

export const newClientId = (): string => randomId(`console-${Date.now()}-`);

/** An `Idempotency-Key` for one form, so that sending it again after a lost answer writes once. */
export const useRepeatKey = (): string => useState(newClientId)[0];
