import { router } from 'expo-router';
import { BUSINESS, CUT, MEMBER_STAFF } from '@dev/in-memory-server/features/BusinessFeature';
import { confirmTime, CUT_URL, listBookingRequests } from '@test/fixtures/slotPicker';
import { createCustomerApp, launchApp, pressControl, screen } from '@test/renderApp';

describe('Booking a slot', () => {
  it('books anyone by default', async () => {
    const app = createCustomerApp();
    await launchApp(app, CUT_URL);

    await confirmTime('2:30 PM');

    expect(listBookingRequests(app)).toMatchObject([
      {
        businessId: BUSINESS.id,
        serviceIds: [CUT.id],
        start: '2027-01-14T14:30:00-05:00',
        staffId: null,
      },
    ]);
  });

  it('replaces the picker with Booking detail', async () => {
    await launchApp(createCustomerApp(), CUT_URL);

    await confirmTime('2:30 PM');

    expect(await screen.findByRole('heading', { name: 'Your booking' })).toBeOnTheScreen();
    expect(router.canGoBack()).toBe(false);
  });
});

describe('When the slot was just taken', () => {
  async function confirmTakenSlot() {
    const app = createCustomerApp();
    await launchApp(app, CUT_URL);
    await pressControl('Dana', 'radio');
    await pressControl('11:00 AM', 'radio');
    app.server.records.bookings.takeStart('2027-01-14T11:00:00-05:00');
    await pressControl('Confirm');
    await screen.findByText('That time was just taken. Pick another.');
    return app;
  }

  it('refreshes the slots', async () => {
    await confirmTakenSlot();

    expect(screen.queryByRole('radio', { name: '11:00 AM' })).toBeNull();
    expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
  });

  it('keeps the services and the member for another time', async () => {
    const app = await confirmTakenSlot();

    await confirmTime('2:30 PM');

    expect(listBookingRequests(app)[1]).toMatchObject({
      serviceIds: [CUT.id],
      staffId: MEMBER_STAFF.id,
    });
  });
});

describe('Booking on a bad connection', () => {
  async function loseBookingResponse() {
    const app = createCustomerApp();
    await launchApp(app, CUT_URL);
    app.server.loseNextResponse('createBooking');
    await confirmTime('11:00 AM');
    await screen.findByText('No connection, try again');
    return app;
  }

  it('keeps the chosen time without a connection', async () => {
    const app = createCustomerApp();
    await launchApp(app, CUT_URL);
    await pressControl('11:00 AM', 'radio');
    app.server.isReachable = false;

    await pressControl('Confirm');

    expect(await screen.findByText('No connection, try again')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: '11:00 AM' })).toBeChecked();
  });

  it('shows the one real booking on a retry after a lost response', async () => {
    const app = await loseBookingResponse();

    await pressControl('Confirm');

    expect(await screen.findByText(/^11:00 AM –/)).toBeOnTheScreen();
    expect(app.server.records.bookings.bookings).toHaveLength(1);
  });

  it('shows the first booking when the retry names another time', async () => {
    await loseBookingResponse();

    await confirmTime('2:30 PM');

    expect(await screen.findByText(/^11:00 AM –/)).toBeOnTheScreen();
  });
});
