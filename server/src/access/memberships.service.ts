import { Injectable } from '@nestjs/common';
import { type MemberRule, requireMember } from './access-rule.js';
import { MembershipsRepository } from './memberships.repository.js';
import type { Member } from './principals.js';

@Injectable()
export class MembershipsService {
  constructor(private readonly repository: MembershipsRepository) {}

  findMember(userId: string, businessId: string): Promise<Member | undefined> {
    return this.repository.findMember(userId, businessId);
  }

  async authorizeMember(userId: string, businessId: string, rule: MemberRule): Promise<Member> {
    return requireMember(await this.repository.findMember(userId, businessId), businessId, rule);
  }
}
