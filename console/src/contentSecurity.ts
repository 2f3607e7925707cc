import { setNonce } from 'get-nonce';
import { z } from 'zod';

/** The page's policy allows only those style elements that carry this. */
export const styleNonce =
  document.querySelector<HTMLMetaElement>('meta[property=csp-nonce]')?.nonce ?? '';

// Dialogs lock the page's scrolling through a library that asks here.
setNonce(styleNonce);

// The policy forbids `new Function`, which zod would try as it builds the first schema.
z.config({ jitless: true });
