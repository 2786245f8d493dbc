import { createParamDecorator, type ExecutionContext } from '@nestjs/common';
import type { FastifyRequest } from 'fastify';
import type { Category } from '../businesses/category.js';
import { ProblemError } from '../http/problem.js';
import type { Permission } from './permissions.js';

export interface SessionUser {
  id: string;
  name: string | null;
  tokenHash: string;
}

/** A user's active membership of an open business. */
export interface Member {
  staffId: string;
  userId: string;
  isOwner: boolean;
  permissions: Permission[];
  businessId: string;
  businessName: string;
  category: Category;
  timeZone: string;
}

export type AuthorizedRequest = FastifyRequest<{ Params: { businessId?: string } }> & {
  user?: SessionUser;
  member?: Member;
};

function getRequest(context: ExecutionContext): AuthorizedRequest {
  return context.switchToHttp().getRequest<AuthorizedRequest>();
}

export const CurrentUser = createParamDecorator((_data: void, context) => getRequest(context).user);

/** Available on routes whose access rule is a `MemberRule`. */
export const CurrentMember = createParamDecorator(
  (_data: void, context) => getRequest(context).member,
);

export function requireName(user: SessionUser): string {
  if (user.name === null)
    throw new ProblemError('name_required', `user ${user.id} must set a name first`);
  return user.name;
}
