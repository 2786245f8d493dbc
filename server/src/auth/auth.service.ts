import { Injectable } from '@nestjs/common';
import type { SessionUser } from '../access/principals.js';
import { RateLimiter, toNetworkKey } from '../access/rate-limiter.js';
import { SessionsService } from '../access/sessions.service.js';
import { TransactionManager } from '../database/transaction-manager.js';
import type { EmptyResponse } from '../http/output-schemas.js';
import { ProblemError } from '../http/problem.js';
import { InvitesService } from '../invites/invites.service.js';
import { RealtimeGateway } from '../realtime/realtime.gateway.js';
import type {
  RequestCodeRequest,
  SentCode,
  Session,
  SignInMethods,
  VerifyCodeRequest,
} from './auth.schemas.js';
import { CodeDeliveryService } from './code-delivery.service.js';
import { IdentitiesRepository } from './identities.repository.js';
import {
  type Identity,
  parseEmailIdentity,
  parsePhoneIdentity,
  parseTargetIdentity,
} from './identity.js';
import { OneTimeCodesService } from './one-time-codes.service.js';
import { SignInService } from './sign-in.service.js';

@Injectable()
export class AuthService {
  constructor(
    private readonly codes: OneTimeCodesService,
    private readonly delivery: CodeDeliveryService,
    private readonly signInService: SignInService,
    private readonly identities: IdentitiesRepository,
    private readonly invites: InvitesService,
    private readonly sessions: SessionsService,
    private readonly rateLimiter: RateLimiter,
    private readonly realtime: RealtimeGateway,
    private readonly transactions: TransactionManager,
  ) {}

  getSignInMethods(): SignInMethods {
    return { isPhoneAvailable: this.delivery.canSendSms() };
  }

  /** Never looks the target up, so the answer cannot reveal whether it has an account. */
  async requestCode(
    { email = '', phone, regionCode }: RequestCodeRequest,
    ipAddress: string,
  ): Promise<SentCode> {
    const identity =
      phone === undefined
        ? parseEmailIdentity('email', email)
        : parsePhoneIdentity('phone', phone, regionCode);
    if (identity.kind === 'phone' && !this.delivery.canSendSms()) {
      throw new ProblemError(
        'phone_sign_in_unavailable',
        'phone requires SMS_GATEWAY_URL; use email',
      );
    }
    await this.rateLimiter.consumeAttempt('codeRequestsByIp', toNetworkKey(ipAddress));
    await this.rateLimiter.consumeAttempt('codeRequestsByTarget', this.codes.hashTarget(identity));
    await this.delivery.deliverCode(identity, await this.codes.issueCode(identity));
    return { target: identity.target };
  }

  /** A missing or invalid invite leaves the one-time code usable, so the user can retry with one. */
  async verifyCode(
    { target, regionCode, code, inviteCode }: VerifyCodeRequest,
    ipAddress: string,
  ): Promise<Session> {
    const identity = parseTargetIdentity(target, regionCode);
    await this.codes.checkCode(identity, code);
    const invite =
      inviteCode === undefined || (await this.hasUsedInvite(identity, inviteCode))
        ? undefined
        : await this.invites.validateInvite(inviteCode, ipAddress);
    return this.transactions.runInTransaction(async () => {
      await this.codes.consumeCode(identity, code);
      return this.signInService.signIn(identity, invite);
    });
  }

  async signOut(user: SessionUser): Promise<EmptyResponse> {
    await this.sessions.revokeSession(user);
    this.realtime.disconnectAfterCommit(`session:${user.tokenHash}`);
    return {};
  }

  /** After a sign-up whose response was lost, the app sends the same invite with a new code. */
  private async hasUsedInvite(identity: Identity, inviteCode: string): Promise<boolean> {
    const userId = await this.identities.findUserId(identity);
    return (
      userId !== undefined &&
      (await this.invites.findInviteUsedBy(inviteCode, userId)) !== undefined
    );
  }
}
