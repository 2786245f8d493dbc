import type { BookingDetails } from '@/api/generated';
import { buildBooking } from '@dev/in-memory-server/features/BookingsFeature';
import { CUT } from '@dev/in-memory-server/features/BusinessFeature';
import { IVY, listSentCharges, SAM } from '@test/fixtures/charge';
import { buildBookingDetails } from '@test/fixtures/staffBookings';
import { createBusinessApp, launchApp, pressControl, screen } from '@test/renderApp';

const BOOKING_ID = buildBooking().id;

/** Sam booked the $28 cut while it cost $25, and holds a $10 reward. */
async function openCheckout(detailOverrides: Partial<BookingDetails> = {}) {
  const app = createBusinessApp();
  const details = buildBookingDetails({ client: { ...SAM, kind: 'customer' }, ...detailOverrides });
  app.server.records.charge.rewards = [{ id: 'reward-1', capCents: 1000, customer: SAM }];
  app.server.setHandler('getBooking', () =>
    buildBooking({
      services: [{ ...CUT, priceCents: 2500 }],
      totalCents: 2500,
      customerId: details.client.kind === 'customer' ? details.client.id : null,
      details,
    }),
  );
  await launchApp(app, `/business/checkout?bookingId=${BOOKING_ID}`);
  return app;
}

it('charges the booked services at their booked prices', async () => {
  const app = await openCheckout();

  await pressControl('Show QR code');

  expect(await screen.findByLabelText('Payment QR code')).toBeOnTheScreen();
  expect(listSentCharges(app)[0]).toMatchObject({
    bookingId: BOOKING_ID,
    serviceIds: ['service-cut'],
    subtotalCents: 2500,
  });
});

it('adds a service that was not booked', async () => {
  await openCheckout();

  await pressControl('Beard trim', 'checkbox');

  expect(screen.getByText('$39.00')).toBeOnTheScreen();
});

it("offers the customer's reward without selecting it", async () => {
  const app = await openCheckout();
  await screen.findByRole('button', { name: /Redeem their Treat/ });

  await pressControl('Show QR code');

  expect(listSentCharges(app)[0]).not.toHaveProperty('rewardId');
});

it('redeems the offered reward', async () => {
  const app = await openCheckout();

  await pressControl(/Redeem their Treat/);
  await pressControl('Show QR code');

  expect(listSentCharges(app)[0]).toMatchObject({ rewardId: 'reward-1' });
});

it("records a contact's booking as paid at once", async () => {
  await openCheckout({ client: IVY });

  await pressControl('Record sale');

  expect(await screen.findByRole('heading', { name: 'Paid' })).toBeOnTheScreen();
});

it('returns to the agenda after the payment', async () => {
  await openCheckout({ client: IVY });
  await pressControl('Record sale');

  await pressControl('Done');

  expect(screen).toHavePathname('/business/agenda');
});

it('says that a paid booking needs no charge', async () => {
  await openCheckout({ canCharge: false, charge: { id: 'charge-1', status: 'paid' } });

  expect(await screen.findByText('Already paid')).toBeOnTheScreen();
});

it('explains why a cancelled booking cannot be charged', async () => {
  await openCheckout({ canCharge: false });

  expect(await screen.findByText(/cancelled or no-show booking/)).toBeOnTheScreen();
});
