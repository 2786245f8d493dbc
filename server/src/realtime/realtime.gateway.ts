import { type OnGatewayInit, WebSocketGateway } from '@nestjs/websockets';
import { createAdapter } from '@socket.io/postgres-adapter';
import type { Pool } from 'pg';
import type { Server, Socket } from 'socket.io';
import { SessionsService } from '../access/sessions.service.js';
import { TransactionManager } from '../database/transaction-manager.js';
import { ProblemError } from '../http/problem.js';
import type { ProblemCode } from '../http/problem-codes.js';
import { AppLogger } from '../logging/app-logger.js';
import { FanOutPool } from './fan-out-pool.js';
import type { RealtimeEvents, Room } from './realtime.schemas.js';
import { RoomsService } from './rooms.service.js';

const MAX_MESSAGE_BYTES = 1000;

@WebSocketGateway({ transports: ['websocket'], maxHttpBufferSize: MAX_MESSAGE_BYTES })
export class RealtimeGateway implements OnGatewayInit {
  private server!: Server;

  constructor(
    private readonly fanOutPool: FanOutPool,
    private readonly sessions: SessionsService,
    private readonly rooms: RoomsService,
    private readonly transactions: TransactionManager,
    private readonly logger: AppLogger,
  ) {}

  afterInit(server: Server): void {
    this.server = server;
    server.adapter(
      createAdapter(this.fanOutPool as unknown as Pool, {
        errorHandler: (error) => this.logger.logError(error, 'socket fan-out failed'),
      }),
    );
    server.use(async (socket, next) => {
      try {
        await this.acceptSocket(socket);
        next();
      } catch (error) {
        next(new Error(this.toProblemCode(error)));
      }
    });
  }

  /** Sends an event to the sockets of every instance once the current transaction has committed. */
  emitAfterCommit<Name extends keyof RealtimeEvents>(
    rooms: Room[],
    eventName: Name,
    payload: RealtimeEvents[Name],
  ): void {
    // socket.io treats an empty room list as every socket.
    if (rooms.length === 0) return;
    this.transactions.runAfterCommit(() => void this.server.to(rooms).emit(eventName, payload));
  }

  /** Clients then reconnect, which repeats authentication and the authorization of each room. */
  disconnectAfterCommit(room: Room): void {
    this.transactions.runAfterCommit(() => this.server.in(room).disconnectSockets(true));
  }

  private async acceptSocket(socket: Socket): Promise<void> {
    const { token } = socket.handshake.auth as { token?: unknown };
    const user = await this.sessions.authenticateToken(
      typeof token === 'string' ? token : undefined,
    );
    await socket.join([`user:${user.id}`, `session:${user.tokenHash}`] satisfies Room[]);

    socket.on('room:join', async (room: unknown, acknowledge: unknown) => {
      const errorCode = await this.joinRoom(socket, user.id, room);
      if (typeof acknowledge === 'function') acknowledge({ errorCode });
    });
    socket.on('room:leave', (room: unknown) => {
      if (typeof room === 'string' && !/^(user|session):/.test(room)) void socket.leave(room);
    });
  }

  private async joinRoom(
    socket: Socket,
    userId: string,
    room: unknown,
  ): Promise<ProblemCode | null> {
    try {
      await socket.join(await this.rooms.authorizeRoom(userId, room));
      return null;
    } catch (error) {
      return this.toProblemCode(error);
    }
  }

  private toProblemCode(error: unknown): ProblemCode {
    if (error instanceof ProblemError) return error.code;
    this.logger.logError(error, 'socket request failed');
    return 'service_unavailable';
  }
}
