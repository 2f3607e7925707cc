export interface SmsSender {
  send(sms: { to: string; text: string }): Promise<void>;
}

const GATEWAY_TIMEOUT_MS = 10_000;

export const gatewaySms = (url: string, token?: string): SmsSender => ({
  async send(sms) {
    const response = await fetch(url, {
      method: 'POST',
      headers: {
        'content-type': 'application/json',
        ...(token && { authorization: `Bearer ${token}` }),
      },
      body: JSON.stringify(sms),
      redirect: 'error',
      signal: AbortSignal.timeout(GATEWAY_TIMEOUT_MS),
    });
    await response.body?.cancel();
    if (!response.ok) throw new Error(`The SMS gateway answered ${response.status}`);
  },
});
