import { CLIENT } from '@dev/in-memory-server/features/AgendaFeature';
import { buildBooking } from '@dev/in-memory-server/features/BookingsFeature';
import { CUT } from '@dev/in-memory-server/features/BusinessFeature';
import { ProblemResponse } from '@dev/in-memory-server/operations';
import {
  createBusinessApp,
  enterText,
  launchApp,
  pressControl,
  screen,
  type TestApp,
} from '@test/renderApp';

async function fillNewBooking(app: TestApp, kind: 'customer' | 'contact' = 'customer') {
  app.server.records.clientNames.clients = [{ ...CLIENT, kind }];
  await launchApp(app, '/business/agenda');
  await pressControl('Add to the agenda');
  await pressControl(/^New booking/);
  await pressControl('Pick client');
  await pressControl(/Ava Brooks/);
  await pressControl('Pick services');
  await pressControl(/Classic cut/, 'checkbox');
  await pressControl('Continue');
}

function createAppRefusingOutsideHours() {
  const app = createBusinessApp();
  app.server.setHandler('createBooking', ({ body: { start, allowOutsideHours } }) => {
    if (!allowOutsideHours) throw new ProblemResponse('outside_hours');
    return buildBooking({ start });
  });
  return app;
}

async function enterTime(time: string) {
  await pressControl(/^Time:/);
  await enterText('Time', time);
  await pressControl('Set');
}

describe('New booking', () => {
  it.each([
    ['customer', 'customerId'],
    ['contact', 'contactId'],
  ] as const)('books a %s at a free slot', async (kind, expectedField) => {
    const app = createBusinessApp();
    await fillNewBooking(app, kind);

    await pressControl('2:30 PM', 'radio');
    await pressControl('Book');
    await screen.findByText('Booked for Thu, Jan 14 at 2:30 PM');

    expect(screen).toHavePathname('/business/agenda');
    expect(app.server.listRequests('createBooking')).toMatchObject([
      {
        body: {
          [expectedField]: CLIENT.id,
          serviceIds: [CUT.id],
          start: '2027-01-14T14:30:00-05:00',
        },
      },
    ]);
  });

  it('books outside hours after a confirmation', async () => {
    const app = createAppRefusingOutsideHours();
    await fillNewBooking(app);

    await enterTime('19:00');
    await pressControl('Book');
    await pressControl('Book this time');

    expect(await screen.findByText('Booked for Thu, Jan 14 at 7:00 PM')).toBeOnTheScreen();
  });

  it('repeats the confirmed request after a lost response', async () => {
    const app = createAppRefusingOutsideHours();
    await fillNewBooking(app);
    await enterTime('19:00');
    await pressControl('Book');
    app.server.loseNextResponse('createBooking');
    await pressControl('Book this time');
    await screen.findByText('No connection, try again');

    await pressControl('Book');

    const [, lostRequest, retry] = app.server.listRequests('createBooking');
    expect(retry).toEqual(lostRequest);
    expect(await screen.findByText('Booked for Thu, Jan 14 at 7:00 PM')).toBeOnTheScreen();
  });

  it('refuses an overlap and keeps the input', async () => {
    await fillNewBooking(createBusinessApp());

    await enterTime('13:00');
    await pressControl('Book');

    expect(await screen.findByText(/overlaps another booking/)).toBeOnTheScreen();
    expect(screen.getByText('Ava Brooks')).toBeOnTheScreen();
  });

  it('leads from a full day to the next free one', async () => {
    await fillNewBooking(createBusinessApp());

    await pressControl(/January 15/, 'radio');
    await pressControl('Next free day');

    expect(await screen.findByRole('radio', { name: '9:00 AM' })).toBeOnTheScreen();
  });

  it('says when the member does not perform the services', async () => {
    const app = createBusinessApp();
    app.server.refuseWith('listSlots', 'staff_not_bookable');

    await fillNewBooking(app);

    expect(await screen.findByText(/doesn't take bookings for these services/)).toBeOnTheScreen();
  });

  it('asks before discarding the input', async () => {
    await fillNewBooking(createBusinessApp());

    await pressControl('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});
