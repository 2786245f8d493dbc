import { type CanActivate, type ExecutionContext, Injectable } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { idSchema } from '../http/input-schemas.js';
import { createInvalidInputError } from '../http/problem.js';
import { Access, type AccessRule, requireMember } from './access-rule.js';
import type { AuthorizedRequest } from './principals.js';
import { SessionsService } from './sessions.service.js';

const BEARER_HEADER = /^Bearer (\S+)$/i;

@Injectable()
export class AccessGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly sessions: SessionsService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const rule: AccessRule | undefined = this.reflector.get(Access, context.getHandler());
    if (rule === undefined) throw new Error(`${context.getHandler().name} must declare @Endpoint`);
    if (rule === 'public') return true;

    const request = context.switchToHttp().getRequest<AuthorizedRequest>();
    const token = request.headers.authorization?.match(BEARER_HEADER)?.[1];
    if (rule === 'user') {
      request.user = await this.sessions.authenticateToken(token);
      return true;
    }

    const businessId = idSchema.safeParse(request.params.businessId).data;
    const session = await this.sessions.authenticateToken(token, businessId);
    if (!businessId)
      throw createInvalidInputError([{ path: 'businessId', message: 'must be a UUID' }]);
    request.user = session;
    request.member = requireMember(session.member, businessId, rule);
    return true;
  }
}
