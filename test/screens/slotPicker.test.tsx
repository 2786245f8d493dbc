import { BEARD_TRIM, MEMBER_STAFF } from '@dev/in-memory-server/features/BusinessFeature';
import { buildBusinessDetail } from '@dev/in-memory-server/features/DiscoveryFeature';
import { LONG_MENU } from '@test/fixtures/businessPage';
import { BOOK_URL, confirmTime, CUT_URL, listBookingRequests } from '@test/fixtures/slotPicker';
import { createCustomerApp, enterText, launchApp, pressControl, screen } from '@test/renderApp';

describe('The slot picker', () => {
  it('summarizes the choice in the footer', async () => {
    await launchApp(createCustomerApp(), `${CUT_URL},${BEARD_TRIM.id}`);

    await pressControl('11:00 AM', 'radio');

    expect(screen.getByText('Thu 14, 11:00 AM')).toBeOnTheScreen();
    expect(screen.getByText('45 min · $42.00')).toBeOnTheScreen();
  });

  it('loads on a retry after a failure', async () => {
    const app = createCustomerApp();
    app.server.loseNextResponse('getAvailability');
    await launchApp(app, CUT_URL);

    await pressControl('Try again');

    expect(await screen.findByRole('radio', { name: '11:00 AM' })).toBeOnTheScreen();
  });

  it('explains a business that no longer exists', async () => {
    await launchApp(createCustomerApp(), '/businesses/closed/book');

    expect(await screen.findByText('This business has left Tenora')).toBeOnTheScreen();
  });
});

describe('Choosing services', () => {
  it('asks for them when the link has none', async () => {
    const app = createCustomerApp();
    await launchApp(app, BOOK_URL);

    await pressControl(/Beard trim/, 'checkbox');
    await pressControl('Continue');
    await confirmTime('11:00 AM');

    expect(listBookingRequests(app)).toMatchObject([{ serviceIds: [BEARD_TRIM.id] }]);
  });

  it('asks again when one is no longer offered, and keeps the others', async () => {
    await launchApp(createCustomerApp(), `${CUT_URL},withdrawn-service`);

    expect(await screen.findByText(/no longer offered/)).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: /Classic cut/ })).toBeChecked();
  });

  it('clears the chosen time when they change', async () => {
    await launchApp(createCustomerApp(), CUT_URL);
    await pressControl('11:00 AM', 'radio');

    await pressControl(/Change/);
    await pressControl(/Beard trim/, 'checkbox');
    await pressControl('Continue');

    expect(await screen.findByText('Classic cut, Beard trim')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
  });
});

describe('Choosing from 200 services', () => {
  async function openLongMenu(url: string) {
    const app = createCustomerApp();
    app.server.records.discovery.businesses = [buildBusinessDetail({ services: LONG_MENU })];
    await launchApp(app, url);
  }

  it('renders only the rows near the top', async () => {
    await openLongMenu(BOOK_URL);

    expect(await screen.findByText('Service 0')).toBeOnTheScreen();
    expect(screen.queryByText('Service 100')).toBeNull();
  });

  it('finds a service by its name', async () => {
    await openLongMenu(BOOK_URL);

    await enterText('Search services', 'keratine');

    expect(await screen.findByText('Kératine treatment')).toBeOnTheScreen();
  });

  it('lists the chosen service first', async () => {
    await openLongMenu(`${BOOK_URL}?serviceIds=service-150`);

    await pressControl(/Change/);

    expect((await screen.findAllByRole('checkbox'))[0]).toHaveTextContent(/Service 150/);
  });
});

describe('Choosing a member', () => {
  it('books the chosen member', async () => {
    const app = createCustomerApp();
    await launchApp(app, CUT_URL);

    await pressControl('Dana', 'radio');
    await confirmTime('11:00 AM');

    expect(listBookingRequests(app)).toMatchObject([{ staffId: MEMBER_STAFF.id }]);
  });

  it('is skipped when only one member performs the services', async () => {
    const app = createCustomerApp();
    app.server.records.bookings.bookableStaff.pop();

    await launchApp(app, CUT_URL);
    await screen.findByRole('radio', { name: '11:00 AM' });

    expect(screen.queryByRole('radio', { name: 'Anyone available' })).toBeNull();
  });

  it("falls back to anyone when the link's member cannot be booked", async () => {
    await launchApp(createCustomerApp(), `${CUT_URL}&staffId=former-member`);

    expect(await screen.findByText(/can't be booked for these services/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Anyone available' })).toBeChecked();
  });

  it('says so when nobody performs the services', async () => {
    const app = createCustomerApp();
    app.server.records.bookings.bookableStaff = [];

    await launchApp(app, CUT_URL);

    expect(await screen.findByText('Nobody takes this booking')).toBeOnTheScreen();
  });
});

describe('Choosing a day', () => {
  it('opens on the next free day', async () => {
    const app = createCustomerApp();
    app.server.records.bookings.freeStarts = ['2027-01-18T09:00:00-05:00'];

    await launchApp(app, CUT_URL);

    expect(await screen.findByRole('radio', { name: 'Monday, January 18' })).toBeChecked();
  });

  it.each([
    ['Friday, January 15 · Full', 'Fully booked'],
    ['Sunday, January 17 · Closed', 'Closed'],
  ])('explains %s', async (dayLabel, expectedTitle) => {
    await launchApp(createCustomerApp(), CUT_URL);

    await pressControl(dayLabel, 'radio');

    expect(await screen.findByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  });

  it('jumps from a full day to the next free one', async () => {
    await launchApp(createCustomerApp(), CUT_URL);
    await pressControl(/January 15/, 'radio');

    await pressControl(/Go to Sat, Jan 16/);

    expect(await screen.findByRole('radio', { name: '9:00 AM' })).toBeOnTheScreen();
  });

  it('shows the day chosen in the date picker', async () => {
    await launchApp(createCustomerApp(), CUT_URL);

    await pressControl('Choose a date');
    await enterText('Date', '2027-01-16');
    await pressControl('Set');

    expect(await screen.findByRole('radio', { name: '9:00 AM' })).toBeOnTheScreen();
  });
});
