import { Injectable } from '@nestjs/common';
import { SessionsService } from '../access/sessions.service.js';
import { TransactionManager } from '../database/transaction-manager.js';
import { ProblemError } from '../http/problem.js';
import type { ValidInvite } from '../invites/invites.schemas.js';
import { InvitesService } from '../invites/invites.service.js';
import { TeamJoinService } from '../team/team-join.service.js';
import { Clock } from '../time/clock.js';
import { UsersRepository } from '../users/users.repository.js';
import { UsersService } from '../users/users.service.js';
import type { Session } from './auth.schemas.js';
import { IdentitiesRepository } from './identities.repository.js';
import type { Identity } from './identity.js';

type AcceptedInvite = Pick<ValidInvite, 'code' | 'isTeamInvite'>;

@Injectable()
export class SignInService {
  constructor(
    private readonly identities: IdentitiesRepository,
    private readonly usersRepository: UsersRepository,
    private readonly users: UsersService,
    private readonly invites: InvitesService,
    private readonly teamJoin: TeamJoinService,
    private readonly sessions: SessionsService,
    private readonly transactions: TransactionManager,
    private readonly clock: Clock,
  ) {}

  /**
   * Starts a session for a verified identity. An unknown identity gets an account with `invite`.
   * A team invite also makes the user, new or existing, a member.
   */
  signIn(identity: Identity, invite?: AcceptedInvite): Promise<Session> {
    return this.transactions.runInTransaction(async () => {
      const userId =
        (await this.identities.findUserId(identity)) ??
        (await this.createAccount(identity, invite));
      if (invite?.isTeamInvite) await this.teamJoin.acceptInvite(userId, invite.code);
      return {
        token: await this.sessions.createSession(userId),
        user: await this.users.getUser(userId),
      };
    });
  }

  private async createAccount(identity: Identity, invite?: AcceptedInvite): Promise<string> {
    if (!invite)
      throw new ProblemError(
        'invite_required',
        'inviteCode is required because target has no account',
      );
    const user = await this.usersRepository.insertUser(this.clock.getNow());
    // A team invite is consumed by joining, later in the same transaction.
    if (!invite.isTeamInvite) await this.invites.consumeInvite(invite.code, user.id);
    await this.identities.insertIdentity(identity, user.id);
    return user.id;
  }
}
