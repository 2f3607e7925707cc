import { hash, randomBytes, randomInt } from 'node:crypto';
import { CODE_ALPHABET, CODE_LENGTH } from '@pindocket/contract';

export function newCode(): string {
  const characters = Array.from(
    { length: CODE_LENGTH },
    () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)],
  );
  return characters.join('').replace(/(.{4})(?=.)/g, '$1-');
}

export const newToken = (): string => randomBytes(32).toString('base64url');

/** Codes and tokens are random, not chosen by people, so a fast hash protects them. */
export const hashSecret = (secret: string): string => hash('sha256', secret, 'base64url');
