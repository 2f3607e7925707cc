const HOST = /^[a-z0-9]([a-z0-9.-]{0,251}[a-z0-9])?(:\d{1,5})?$/i;

/** Only a bare host name will do, so that no text can steer a code to another place or onto HTTP. */
export const installationOrigin = (host: string): string | null =>
  HOST.test(host) ? `https://${host}` : null;
