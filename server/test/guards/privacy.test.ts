import { beforeEach, describe, expect, it, vi } from 'vitest';
import { type ApiResponse, requireBody } from '../../dev/api-client.js';
import { AppLogger } from '../../src/logging/app-logger.js';
import { realtimeEventsSchema } from '../../src/realtime/realtime.schemas.js';
import {
  buildUrl,
  createClient,
  EXAMPLES,
  getCaller,
  sendExample,
  STAFF_EXAMPLES,
  toTestRows,
} from '../catalog/examples.js';
import { selectFixture, useSharedFixture } from '../catalog/fixture-source.js';
import { getOperation } from '../catalog/openapi-operations.js';
import { createPopulatedBusiness, type PopulatedBusiness } from '../catalog/populated-business.js';
import { requestTimeOff } from '../support/booking-fixtures.js';
import { startFailingSmtpServer, startInstance, WAIT_OPTIONS } from '../support/instances.js';
import { payNewCharge } from '../support/loyalty-fixtures.js';
import { startDatabaseProxy } from '../support/tcp-proxy.js';
import { useTestServer } from '../support/test-server.js';
import { connectSocket, joinRoom } from '../support/test-socket.js';

const logLines: string[] = [];
const logger = new AppLogger('trace', { write: (line) => logLines.push(line) });
// Without a stand-in, pushes take their production route over the socket.
const server = useTestServer({ logger, pushSender: undefined });
const sharedFixture = useSharedFixture(server);

beforeEach(() => void logLines.splice(0));

/** Matches the e-mail's local part, and the phone number in any national or international format. */
function createIdentityPattern({ customer }: PopulatedBusiness) {
  const phonePattern = customer.phone.replace(/^\+1(\d{3})(\d{3})/, String.raw`$1\W{0,2}$2\W?`);
  return new RegExp(`${customer.email.split('@')[0]}|${phonePattern}`, 'i');
}

function createSecretPattern({ owner, member, customer, codes }: PopulatedBusiness) {
  const { inviteCode, teamInviteCode, oneTimeCode } = codes;
  const secrets = [owner.token, member.token, customer.token, inviteCode, teamInviteCode];
  return new RegExp([...secrets, String.raw`(?<!"pid":)\b${oneTimeCode}\b`].join('|'));
}

const QUERY_STRING_PATTERN = /[?&]\w+=|"query"/;

it("finds the sentinels in the customer's own account", async () => {
  const { email, phone } = await requireBody(sharedFixture.customer.api.get('/me'));

  expect(email).toMatch(createIdentityPattern(sharedFixture));
  expect(phone).toMatch(createIdentityPattern(sharedFixture));
});

function listLogLines(pattern: RegExp) {
  return logLines.filter((line) => pattern.test(line));
}

function expectCleanLog(fixture: PopulatedBusiness, response: ApiResponse) {
  expect(listLogLines(new RegExp(String(response.headers['x-request-id'])))).not.toEqual([]);
  expect(listLogLines(createIdentityPattern(fixture))).toEqual([]);
  expect(listLogLines(createSecretPattern(fixture))).toEqual([]);
  expect(listLogLines(QUERY_STRING_PATTERN)).toEqual([]);
}

function toResponseText({ headers, rawBody }: ApiResponse) {
  return JSON.stringify(headers) + rawBody.toString();
}

describe('a staff request', () => {
  it.each(toTestRows(STAFF_EXAMPLES))(
    '%s leaks nothing in its response or the log',
    async (_name, example) => {
      const fixture = await selectFixture(server, example, sharedFixture);

      const response = await sendExample(
        createClient(server, getCaller(example, fixture)),
        example,
        fixture,
      );

      expect(response.status).toBe(200);
      expect(toResponseText(response)).not.toMatch(createIdentityPattern(fixture));
      expectCleanLog(fixture, response);
    },
  );
});

describe('a customer request', () => {
  const customerExamples = EXAMPLES.filter(({ callerName }) => callerName === 'customer');

  it.each(toTestRows(customerExamples))(
    '%s leaks nothing in the log, or to an owner who repeats it',
    async (_name, example) => {
      const fixture = await selectFixture(server, example, sharedFixture);

      const response = await sendExample(fixture.customer.api, example, fixture);
      const ownerResponse = await sendExample(fixture.owner.api, example, fixture);

      expect(response.status).toBe(200);
      expect(toResponseText(ownerResponse)).not.toMatch(createIdentityPattern(fixture));
      expectCleanLog(fixture, response);
    },
  );
});

describe('a signed-out request', () => {
  const publicExamples = EXAMPLES.filter(({ callerName }) => callerName === undefined);

  it.each(toTestRows(publicExamples))('%s leaks nothing in the log', async (_name, example) => {
    const fixture = await selectFixture(server, example, sharedFixture);

    const response = await sendExample(createClient(server), example, fixture);

    expect(response.status).toBe(200);
    expectCleanLog(fixture, response);
  });
});

it.each(['listClients', 'searchClientNames', 'listRedeemableRewards'])(
  '%s does not find a customer by phone number or e-mail address',
  async (operationId) => {
    const { owner, customer } = sharedFixture;
    const url = buildUrl(getOperation(operationId), { path: sharedFixture.ids });

    const byPhone = await requireBody(owner.api.get(url, { searchText: customer.phone.slice(2) }));
    const byEmail = await requireBody(owner.api.get(url, { searchText: customer.email }));

    expect([...byPhone.items, ...byEmail.items]).toEqual([]);
  },
);

it("sends no phone number or e-mail address in any kind of event on the owner's socket", async () => {
  const fixture = await createPopulatedBusiness(server);
  const { business, owner, customer, ids } = fixture;
  const socket = await connectSocket(server, owner.token);
  const events: unknown[][] = [];
  socket.onAny((...event) => events.push(event));
  for (const room of [`business:${business.id}`, `charges:${business.id}`])
    await joinRoom(socket, room);

  await payNewCharge(fixture, 2500);
  await requireBody(customer.api.post(`/bookings/${ids.bookingId}/cancel`));
  await requireBody(requestTimeOff(business));

  const expectedEventNames = new Set(Object.keys(realtimeEventsSchema.shape));
  await vi.waitFor(
    () => expect(new Set(events.map(([name]) => name))).toEqual(expectedEventNames),
    WAIT_OPTIONS,
  );
  expect(JSON.stringify(events)).not.toMatch(createIdentityPattern(fixture));
});

describe('the log of a failure', () => {
  it('omits the address that SMTP refused', async () => {
    const instance = await startInstance({
      databaseUrl: server.databaseUrl,
      smtpUrl: await startFailingSmtpServer(),
    });

    await createClient(instance).post('/auth/request', { email: sharedFixture.customer.email });

    const logText = JSON.stringify(instance.logEntries);
    expect(logText).toContain('code delivery failed');
    expect(logText).not.toMatch(createIdentityPattern(sharedFixture));
  });

  it('omits the parameters of a failed query', async () => {
    const proxy = await startDatabaseProxy(server.databaseUrl);
    const instance = await startInstance({ databaseUrl: proxy.databaseUrl });
    const { photoId } = sharedFixture.ids;
    proxy.startOutage();

    await createClient(instance).get(`/photos/${photoId}/full`);

    const logText = JSON.stringify(instance.logEntries);
    expect(logText).toContain('request failed');
    expect(logText).not.toContain(photoId);
  });

  it.each(['/unknown', '/photos/%E0%A4%A/full'])('omits the query string of %s', async (path) => {
    await createClient(server).get(path, { email: sharedFixture.customer.email });

    expect(listLogLines(createIdentityPattern(sharedFixture))).toEqual([]);
  });
});
