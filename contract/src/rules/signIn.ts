export const CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const CODE_LENGTH = 12;

/** Undoes the capital and the space that a phone's keyboard adds to a domain or user ID. */
export const normaliseSignInName = (text: string): string => text.trim().toLowerCase();

/** Reads a code as Crockford's base 32 asks: without separators, and forgiving of look-alikes. */
export const normaliseCode = (text: string): string =>
  text
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');

export interface Invitation {
  domainId: string;
  userId: string;
  code: string;
}

export const INVITATION_ADDRESS = 'pindocket://register';

/** The link, also shown as a QR code, that opens Register filled in. */
export function invitationLink(invitation: Invitation, address = INVITATION_ADDRESS): string {
  const query = (['domainId', 'userId', 'code'] as const)
    .map((name) => `${name}=${encodeURIComponent(invitation[name])}`)
    .join('&');
  return `${address}${address.includes('?') ? '&' : '?'}${query}`;
}

export function readInvitationLink(link: string): Invitation | null {
  const param = (name: keyof Invitation) =>
    decodeURIComponent(new RegExp(`[?&]${name}=([^&#\\s]+)`).exec(link)?.[1] ?? '');
  try {
    const invitation = {
      domainId: param('domainId'),
      userId: param('userId'),
      code: param('code'),
    };
    return Object.values(invitation).every(Boolean) ? invitation : null;
  } catch {
    return null;
  }
}
