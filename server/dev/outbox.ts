interface SentMessage {
  channel: 'email' | 'sms' | 'push';
  /** An e-mail address, a phone number or a user id. */
  recipient: string;
  title: string;
  body: string;
}

/** Collects what the stand-in senders deliver. */
export class Outbox {
  readonly messages: SentMessage[] = [];

  constructor(private readonly onMessage?: (message: SentMessage) => void) {}

  addMessage(message: SentMessage): void {
    this.messages.push(message);
    this.onMessage?.(message);
  }

  listMessages(recipient: string): SentMessage[] {
    return this.messages.filter((message) => message.recipient === recipient);
  }

  findLatestCode(recipient: string): string | undefined {
    return this.listMessages(recipient)
      .map(({ body }) => body.match(/^\d{6}\b/)?.[0])
      .findLast((code) => code !== undefined);
  }
}
