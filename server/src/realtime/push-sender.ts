import { Injectable } from '@nestjs/common';
import { RealtimeGateway } from './realtime.gateway.js';

export abstract class PushSender {
  abstract send(userId: string, title: string, body: string): Promise<void>;
}

@Injectable()
export class SocketPushSender implements PushSender {
  constructor(private readonly realtime: RealtimeGateway) {}

  async send(userId: string, title: string, body: string): Promise<void> {
    this.realtime.emitAfterCommit([`user:${userId}`], 'push', { title, body });
  }
}
