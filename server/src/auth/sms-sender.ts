const GATEWAY_TIMEOUT_MS = 8000;

export abstract class SmsSender {
  abstract send(phone: string, text: string): Promise<void>;
}

export class GatewaySmsSender implements SmsSender {
  constructor(private readonly gatewayUrl: string) {}

  async send(phone: string, text: string): Promise<void> {
    const response = await fetch(this.gatewayUrl, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ to: phone, text }),
      signal: AbortSignal.timeout(GATEWAY_TIMEOUT_MS),
    });
    await response.body?.cancel();
    if (!response.ok)
      throw new Error(`SMS_GATEWAY_URL must answer with 2xx, received ${response.status}`);
  }
}
