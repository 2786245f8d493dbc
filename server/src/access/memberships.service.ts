import { Injectable } from '@nestjs/common';
import { createNotFoundError, ProblemError } from '../http/problem.js';
import { type MemberRule, satisfiesRule } from './access-rule.js';
import { MembershipsRepository } from './memberships.repository.js';
import type { Member } from './principals.js';

@Injectable()
export class MembershipsService {
  constructor(private readonly repository: MembershipsRepository) {}

  findMember(userId: string, businessId: string): Promise<Member | undefined> {
    return this.repository.findMember(userId, businessId);
  }

  /** Throws 404 for a user who is not an active member, and 403 for a member who fails `rule`. */
  async authorizeMember(userId: string, businessId: string, rule: MemberRule): Promise<Member> {
    const member = await this.repository.findMember(userId, businessId);
    if (!member) throw createNotFoundError('businessId', businessId);
    if (!satisfiesRule(member, rule)) {
      throw new ProblemError(
        'permission_denied',
        `staffId ${member.staffId} requires ${JSON.stringify(rule)}`,
      );
    }
    return member;
  }
}
