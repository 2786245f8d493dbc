import { requireBody } from '../../dev/api-client.js';
import { createAnonymousClient, type TestServer } from './test-server.js';

/** Requests a one-time code for `email`, and verifies it together with `inviteCode`. */
export async function verifyWithInvite(server: TestServer, email: string, inviteCode: string) {
  const client = createAnonymousClient(server);
  await requireBody(client.post('/auth/request', { email }));
  const code = server.outbox.findLatestCode(email);
  return client.post('/auth/verify', { target: email, code, inviteCode });
}
