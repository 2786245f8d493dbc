import { type DynamicModule, Module } from '@nestjs/common';
import { FanOutPool } from './fan-out-pool.js';
import { PushSender, SocketPushSender } from './push-sender.js';
import { RealtimeGateway } from './realtime.gateway.js';
import { RoomsRepository } from './rooms.repository.js';
import { RoomsService } from './rooms.service.js';

@Module({})
export class RealtimeModule {
  static forRoot(pushSender?: PushSender): DynamicModule {
    return {
      module: RealtimeModule,
      global: true,
      providers: [
        FanOutPool,
        RealtimeGateway,
        RoomsRepository,
        RoomsService,
        pushSender
          ? { provide: PushSender, useValue: pushSender }
          : { provide: PushSender, useClass: SocketPushSender },
      ],
      exports: [RealtimeGateway, PushSender],
    };
  }
}
