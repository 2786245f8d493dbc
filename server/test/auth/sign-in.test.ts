import { describe, expect, it } from 'vitest';
import { ApiClient, requireBody } from '../../dev/api-client.js';
import { createOperatorInvite } from '../../dev/dev-accounts.js';
import { oneTimeCodes } from '../../src/database/tables/users.js';
import { MINUTE_MS } from '../../src/time/durations.js';
import { countStatuses } from '../support/count-statuses.js';
import { createUniqueEmail, createUserFixture } from '../support/fixtures.js';
import { createAnonymousClient, useTestServer } from '../support/test-server.js';

const server = useTestServer();

async function requestCode(body: object) {
  const { target } = await requireBody(createAnonymousClient(server).post('/auth/request', body));
  return { target, code: server.outbox.findLatestCode(target) };
}

function verifyCode(body: object) {
  return createAnonymousClient(server).post('/auth/verify', body);
}

async function requestCodeForExistingUser() {
  const email = createUniqueEmail();
  await createUserFixture(server, { target: email });
  return requestCode({ email });
}

function getWrongCode(code?: string) {
  return code === '000000' ? '000001' : '000000';
}

describe('sign-up', () => {
  it('acceptance 2: gives a new customer with a valid invite an account without cards', async () => {
    const sentCode = await requestCode({ email: createUniqueEmail() });

    const { token } = await requireBody(
      verifyCode({ ...sentCode, inviteCode: await createOperatorInvite(server.app) }),
    );

    expect(await requireBody(new ApiClient(server.app, token).get('/cards'))).toEqual({
      items: [],
    });
  });

  it('requires an invite for an unknown target', async () => {
    const response = await verifyCode(await requestCode({ email: createUniqueEmail() }));

    expect(response).toMatchObject({ status: 422, body: { code: 'invite_required' } });
  });

  it('keeps the one-time code usable after a missing invite', async () => {
    const sentCode = await requestCode({ email: createUniqueEmail() });
    await verifyCode(sentCode);

    const response = await verifyCode({
      ...sentCode,
      inviteCode: await createOperatorInvite(server.app),
    });

    expect(response.status).toBe(200);
  });

  it('admits one account when 20 sign-ups use one invite concurrently', async () => {
    const inviteCode = await createOperatorInvite(server.app);
    const sentCodes = await Promise.all(
      Array.from({ length: 20 }, () => requestCode({ email: createUniqueEmail() })),
    );

    const responses = await Promise.all(
      sentCodes.map((sentCode) => verifyCode({ ...sentCode, inviteCode })),
    );

    expect(countStatuses(responses)).toEqual({ 200: 1, 422: 19 });
  });

  it('does not consume the invite of an existing user', async () => {
    const inviteCode = await createOperatorInvite(server.app);

    await requireBody(verifyCode({ ...(await requestCodeForExistingUser()), inviteCode }));

    expect(
      (await createAnonymousClient(server).post('/invites/redeem', { code: inviteCode })).status,
    ).toBe(200);
  });
});

describe('sign-in', () => {
  it('finds the account of "Mara.Voss@Example.com" under the lowercase address, without an invite', async () => {
    const { code } = await requestCode({ email: ' Mara.Voss@Example.com ' });
    const signUp = await requireBody(
      verifyCode({
        target: 'Mara.Voss@Example.com',
        code,
        inviteCode: await createOperatorInvite(server.app),
      }),
    );

    const signIn = await requireBody(
      verifyCode(await requestCode({ email: 'mara.voss@example.com' })),
    );

    expect(signIn.user.id).toBe(signUp.user.id);
  });

  it('finds the account of an international number under its national format', async () => {
    const user = await createUserFixture(server, { target: '+1 212 555 0142' });

    const session = await requireBody(
      verifyCode(await requestCode({ phone: '(212) 555-0142', regionCode: 'us' })),
    );

    expect(session.user.id).toBe(user.id);
  });

  it.each([
    [{ email: 'mara.example.com' }, 'email'],
    [{ phone: '555' }, 'phone'],
    [{ phone: '(212) 555-0142' }, 'phone'],
  ])('names the invalid field of %j', async (body, expectedPath) => {
    const response = await createAnonymousClient(server).post('/auth/request', body);

    expect(response).toMatchObject({
      status: 400,
      body: { code: 'invalid_input', errors: [{ path: expectedPath }] },
    });
  });

  it('answers a code request the same for known and unknown targets', async () => {
    await createUserFixture(server, { target: 'known@example.com' });

    const known = await createAnonymousClient(server).post('/auth/request', {
      email: 'known@example.com',
    });
    const unknown = await createAnonymousClient(server).post('/auth/request', {
      email: 'other@example.com',
    });

    expect([known.body, unknown.body]).toEqual([
      { target: 'known@example.com' },
      { target: 'other@example.com' },
    ]);
  });
});

describe('one-time codes', () => {
  it('refuses a wrong code', async () => {
    const { target, code } = await requestCodeForExistingUser();

    expect((await verifyCode({ target, code: getWrongCode(code) })).body.code).toBe('code_invalid');
  });

  it('refuses a code that was already used', async () => {
    const sentCode = await requestCodeForExistingUser();
    await requireBody(verifyCode(sentCode));

    expect((await verifyCode(sentCode)).body.code).toBe('code_expired');
  });

  it('refuses a code after 10 minutes', async () => {
    const sentCode = await requestCodeForExistingUser();
    server.clock.advanceBy(10 * MINUTE_MS);

    expect((await verifyCode(sentCode)).body.code).toBe('code_expired');
  });

  it('locks the right code after 5 wrong attempts', async () => {
    const { target, code } = await requestCodeForExistingUser();
    await Promise.all(
      Array.from({ length: 5 }, () => verifyCode({ target, code: getWrongCode(code) })),
    );

    expect((await verifyCode({ target, code })).body.code).toBe('code_locked');
  });

  it('stores neither the code nor its target', async () => {
    const { target, code } = await requestCode({ email: createUniqueEmail() });

    const storedText = JSON.stringify(await server.database.select().from(oneTimeCodes));

    expect(storedText).not.toMatch(new RegExp(`${target}|${code}`));
  });

  it('refuses the sixth request for one target in an hour, with Retry-After', async () => {
    const email = createUniqueEmail();
    await Promise.all(Array.from({ length: 5 }, () => requestCode({ email })));

    const response = await createAnonymousClient(server).post('/auth/request', { email });

    expect(response).toMatchObject({
      status: 429,
      headers: { 'retry-after': expect.stringMatching(/^3\d{3}$/) },
    });
  });

  it('allows 60 requests an hour from one IP address', async () => {
    const client = createAnonymousClient(server);

    const responses = await Promise.all(
      Array.from({ length: 61 }, (_, index) =>
        client.post('/auth/request', { phone: `+1718555${1000 + index}` }),
      ),
    );

    expect(countStatuses(responses)).toEqual({ 200: 60, 429: 1 });
  });
});
