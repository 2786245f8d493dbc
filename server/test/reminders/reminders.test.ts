import { describe, expect, it } from 'vitest';
import { requireBody } from '../../dev/api-client.js';
import type { DevAccount } from '../../dev/dev-accounts.js';
import {
  createBookedScenario,
  createBookingFixture,
  toInstant,
} from '../support/booking-fixtures.js';
import {
  createBusinessAndCustomer,
  createBusinessFixture,
  createUniqueEmail,
  createUserFixture,
} from '../support/fixtures.js';
import { startFailingSmtpServer, startInstance } from '../support/instances.js';
import { earnReward, payNewCharge } from '../support/loyalty-fixtures.js';
import { listNotifications } from '../support/notification-fixtures.js';
import { runJob, setNowKeepingSessions, useTestServer } from '../support/test-server.js';

const server = useTestServer();
const DAY_BEFORE_BOOKING = '2027-02-01T09:00:00-05:00';

async function sendRemindersAt(now: string) {
  await setNowKeepingSessions(server, now);
  await runJob(server, 'send_reminders');
}

async function listBodies(customer: DevAccount) {
  return (await listNotifications(customer)).map(({ body }) => body);
}

describe('a booking reminder', () => {
  it('goes to the list, the push sender and the e-mail address the day before', async () => {
    const email = createUniqueEmail();
    const customer = await createUserFixture(server, { target: email });
    const booking = await createBookingFixture({
      business: await createBusinessFixture(server),
      customer,
    });

    await sendRemindersAt(DAY_BEFORE_BOOKING);

    const title = 'Your booking at Northside Barbers';
    const body = 'Classic cut on Tuesday, February 2 at 10:00 AM.';
    expect(await listNotifications(customer)).toMatchObject([
      { type: 'booking_reminder', title, body, target: { kind: 'booking', id: booking.id } },
    ]);
    expect(server.outbox.listMessages(customer.id)).toMatchObject([
      { channel: 'push', title, body },
    ]);
    expect(server.outbox.listMessages(email)).toMatchObject([
      { title, body: expect.stringContaining(body) },
    ]);
  });

  it('reaches a user with a phone number by push and never by SMS', async () => {
    const customer = await createUserFixture(server, { target: '+12125550142' });
    await createBookingFixture({ business: await createBusinessFixture(server), customer });

    await sendRemindersAt(DAY_BEFORE_BOOKING);

    expect(server.outbox.listMessages(customer.id)).toHaveLength(1);
    expect(server.outbox.listMessages('+12125550142')).toEqual([]);
  });

  it.each([
    ['2027-01-31T12:00:00-05:00', 0],
    ['2027-02-01T08:59:00-05:00', 0],
    ['2027-02-01T20:59:00-05:00', 1],
    ['2027-02-01T21:00:00-05:00', 0],
    ['2027-02-02T09:00:00-05:00', 0],
  ])('at %s is sent %i times', async (now, expectedCount) => {
    const { customer } = await createBookedScenario(server);

    await sendRemindersAt(now);

    expect(await listBodies(customer)).toHaveLength(expectedCount);
  });

  it("follows each business's own time zone", async () => {
    const scenario = await createBusinessAndCustomer(server, { lat: 35.68, lng: 139.69 });
    await createBookingFixture(scenario, { start: '2027-02-03T10:00:00+09:00' });

    await sendRemindersAt('2027-02-02T09:00:00+09:00');

    expect(await listBodies(scenario.customer)).toEqual([
      'Classic cut on Wednesday, February 3 at 10:00 AM.',
    ]);
  });

  it('is not sent again by a later run', async () => {
    const { customer } = await createBookedScenario(server);
    await sendRemindersAt(DAY_BEFORE_BOOKING);

    await sendRemindersAt('2027-02-01T09:30:00-05:00');

    expect(await listBodies(customer)).toHaveLength(1);
  });

  it('is sent once for each of 60 bookings, more than a batch, by concurrent runs on two instances', async () => {
    const otherInstance = await startInstance({
      databaseUrl: server.databaseUrl,
      outbox: server.outbox,
    });
    const email = createUniqueEmail();
    const customer = await createUserFixture(server, { target: email });
    for (let businessIndex = 0; businessIndex < 10; businessIndex++) {
      const business = await createBusinessFixture(server);
      for (let hour = 10; hour < 16; hour++)
        await createBookingFixture({ business, customer }, { start: toInstant(`${hour}:00`) });
    }
    otherInstance.clock.setNow(DAY_BEFORE_BOOKING);
    server.clock.setNow(DAY_BEFORE_BOOKING);

    await Promise.all(
      [server, otherInstance].map((instance) => runJob(instance, 'send_reminders')),
    );

    expect(await requireBody(customer.api.get('/notifications/unread-count'))).toEqual({
      unreadCount: 60,
    });
    expect(server.outbox.listMessages(email)).toHaveLength(60);
  });

  it('is not sent for a cancelled booking', async () => {
    const { customer, booking } = await createBookedScenario(server);
    await requireBody(customer.api.post(`/bookings/${booking.id}/cancel`));

    await sendRemindersAt(DAY_BEFORE_BOOKING);

    expect(await listBodies(customer)).toEqual([]);
  });

  it('is not sent to a user who turned reminders off', async () => {
    const { customer } = await createBookedScenario(server);
    await requireBody(customer.api.patch('/me', { remindersEnabled: false }));

    await sendRemindersAt(DAY_BEFORE_BOOKING);

    expect(await listBodies(customer)).toEqual([]);
  });

  it.each([
    ['another day', toInstant('10:00', '2027-02-04'), '2027-02-03T09:00:00-05:00', 2],
    ['the same day', toInstant('15:00'), '2027-02-01T10:00:00-05:00', 1],
  ])(
    'after a move to %s (%s) and a run at %s has been sent %i times',
    async (_description, start, now, expectedCount) => {
      const { customer, booking } = await createBookedScenario(server);
      await sendRemindersAt(DAY_BEFORE_BOOKING);
      await requireBody(customer.api.patch(`/bookings/${booking.id}`, { start }));

      await sendRemindersAt(now);

      expect(await listBodies(customer)).toHaveLength(expectedCount);
    },
  );

  it('reaches the list although SMTP fails, as does the booking itself', async () => {
    const instance = await startInstance({
      databaseUrl: server.databaseUrl,
      smtpUrl: await startFailingSmtpServer(),
    });
    const scenario = await createBusinessAndCustomer(instance);
    await createBookingFixture(scenario);
    instance.clock.setNow(DAY_BEFORE_BOOKING);

    await runJob(instance, 'send_reminders');

    expect(await listBodies(scenario.customer)).toHaveLength(1);
  });
});

describe('a card reminder', () => {
  it.each([
    ['2027-07-17T12:00:00-04:00', []],
    ['2027-07-18T12:00:00-04:00', ['Visit by August 1 to keep your visit.']],
    ['2027-07-20T12:00:00-04:00', ['Visit by August 1 to keep your visit.']],
    ['2027-08-02T12:00:00-04:00', []],
  ])(
    'for a card that expires on 1 August, by a first run at %s, is %j',
    async (now, expectedBodies) => {
      const fixture = await createBusinessAndCustomer(server);
      await payNewCharge(fixture, 2500);

      await sendRemindersAt(now);

      expect(await listBodies(fixture.customer)).toEqual(expectedBodies);
    },
  );

  it('is not sent again on the next day', async () => {
    const fixture = await createBusinessAndCustomer(server);
    await payNewCharge(fixture, 2500);
    await sendRemindersAt('2027-07-18T12:00:00-04:00');

    await sendRemindersAt('2027-07-19T12:00:00-04:00');

    expect(await listBodies(fixture.customer)).toHaveLength(1);
  });

  it('is sent for a card with only a reward', async () => {
    const fixture = await createBusinessAndCustomer(server);
    await earnReward(server, fixture, 1000);

    await sendRemindersAt('2027-07-27T12:00:00-04:00');

    expect(await listBodies(fixture.customer)).toEqual(['Visit by August 10 to keep your Treat.']);
  });

  it('is not sent for a card without visits or rewards', async () => {
    const fixture = await createBusinessAndCustomer(server);
    await payNewCharge(fixture, 200);

    await sendRemindersAt('2027-07-18T12:00:00-04:00');

    expect(await listBodies(fixture.customer)).toEqual([]);
  });
});
