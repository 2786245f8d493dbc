import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { parseTargetIdentity } from '../src/auth/identity.js';
import { SignInService } from '../src/auth/sign-in.service.js';
import { InvitesService } from '../src/invites/invites.service.js';
import { ApiClient, requireBody } from './api-client.js';

export interface DevAccount {
  id: string;
  token: string;
  api: ApiClient;
}

export interface DevAccountOptions {
  /** An e-mail address or an international phone number. */
  target: string;
  name?: string;
  role?: 'customer' | 'owner' | 'staff';
  /** Defaults to a new operator invite. */
  inviteCode?: string;
}

export async function createOperatorInvite(app: NestFastifyApplication): Promise<string> {
  return (await app.get(InvitesService).issueInvite()).code;
}

/** Signs in, or signs up, through the real services but without a one-time code. */
export async function signInWithoutCode(
  app: NestFastifyApplication,
  { target, name, role, inviteCode }: DevAccountOptions,
): Promise<DevAccount> {
  const invite = inviteCode
    ? await app.get(InvitesService).validateInvite(inviteCode, '127.0.0.1')
    : { code: await createOperatorInvite(app), isTeamInvite: false };
  const { token, user } = await app.get(SignInService).signIn(parseTargetIdentity(target), invite);
  const api = new ApiClient(app, token);
  if (name ?? role) await requireBody(api.patch('/me', { name, role }));
  return { id: user.id, token, api };
}
