import { Injectable } from '@nestjs/common';
import { z } from 'zod';
import { MembershipsService } from '../access/memberships.service.js';
import { idSchema } from '../http/input-schemas.js';
import { createNotFoundError, ProblemError } from '../http/problem.js';
import type { Room } from './realtime.schemas.js';
import { RoomsRepository } from './rooms.repository.js';

const requestedRoomSchema = z
  .string()
  .transform((room) => room.split(':'))
  .pipe(z.tuple([z.enum(['business', 'charges', 'charge']), idSchema]));

@Injectable()
export class RoomsService {
  constructor(
    private readonly repository: RoomsRepository,
    private readonly memberships: MembershipsService,
  ) {}

  async authorizeRoom(userId: string, requestedRoom: unknown): Promise<Room> {
    const parsedRoom = requestedRoomSchema.safeParse(requestedRoom).data;
    if (!parsedRoom)
      throw new ProblemError(
        'invalid_input',
        'room must be business:{id}, charges:{id} or charge:{id}',
      );

    const [kind, id] = parsedRoom;
    const businessId = kind === 'charge' ? await this.repository.findChargeBusinessId(id) : id;
    if (!businessId) throw createNotFoundError('chargeId', id);
    await this.memberships.authorizeMember(
      userId,
      businessId,
      kind === 'business' ? 'member' : 'charge',
    );
    return `${kind}:${id}`;
  }
}
