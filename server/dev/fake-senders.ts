import type { SmsSender } from '../src/auth/sms-sender.js';
import type { PushSender } from '../src/realtime/push-sender.js';
import type { Outbox } from './outbox.js';

export class FakeSmsSender implements SmsSender {
  constructor(private readonly outbox: Outbox) {}

  async send(phone: string, text: string): Promise<void> {
    this.outbox.addMessage({ channel: 'sms', recipient: phone, title: '', body: text });
  }
}

export class FakePushSender implements PushSender {
  constructor(private readonly outbox: Outbox) {}

  async send(userId: string, title: string, body: string): Promise<void> {
    this.outbox.addMessage({ channel: 'push', recipient: userId, title, body });
  }
}
