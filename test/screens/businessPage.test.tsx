import { fireEvent } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { BEARD_TRIM, MEMBER_STAFF } from '@dev/in-memory-server/features/BusinessFeature';
import { buildCard } from '@dev/in-memory-server/features/LoyaltyFeature';
import { BUSINESS_PATH, LONG_MENU, openBusiness } from '@test/fixtures/businessPage';
import { confirmTime } from '@test/fixtures/slotPicker';
import {
  createCustomerApp,
  enterText,
  launchApp,
  pressControl,
  relaunchApp,
  screen,
} from '@test/renderApp';

describe('Business page', () => {
  it("shows the customer's card progress", async () => {
    await openBusiness({ card: buildCard({ count: 7 }) });

    expect(screen.getByText('7/10')).toBeOnTheScreen();
  });

  it('totals the selected services', async () => {
    await openBusiness();

    await pressControl(/Classic cut/, 'checkbox');
    await pressControl(/Beard trim/, 'checkbox');

    expect(screen.getByText('$42.00')).toBeOnTheScreen();
    expect(screen.getByText('2 services · 45 min')).toBeOnTheScreen();
  });

  it('opens the slot picker with the selected services', async () => {
    await openBusiness();
    await pressControl(/Beard trim/, 'checkbox');
    await pressControl(/Classic cut/, 'checkbox');

    await pressControl('Book');

    expect(screen).toHavePathname(`${BUSINESS_PATH}/book`);
    expect(screen.getSearchParams()).toMatchObject({ serviceIds: 'service-cut,service-beard' });
  });

  it('clears the selection once it is booked', async () => {
    await openBusiness();
    await pressControl(/Classic cut/, 'checkbox');
    await pressControl('Book');
    await confirmTime('11:00 AM');

    await pressControl('Back');

    expect(screen.getByRole('checkbox', { name: /Classic cut/ })).not.toBeChecked();
  });

  it('passes the member chosen under Team to the slot picker', async () => {
    await openBusiness();
    await pressControl('Team', 'tab');
    await pressControl(/Dana/);
    await pressControl(/Beard trim/, 'checkbox');

    await pressControl('Book');

    expect(screen.getSearchParams()).toMatchObject({ staffId: 'staff-dana' });
  });

  it('offers only the services of the chosen member', async () => {
    await openBusiness({ staff: [{ ...MEMBER_STAFF, serviceIds: [BEARD_TRIM.id] }] });
    await pressControl('Team', 'tab');

    await pressControl(/Dana/);

    expect(screen.getByText('Beard trim')).toBeOnTheScreen();
    expect(screen.queryByText('Classic cut')).toBeNull();
  });

  it('asks for a service when Book is pressed without one', async () => {
    await openBusiness();

    await pressControl('Book');

    expect(screen.getByText('Pick at least one service to book.')).toBeOnTheScreen();
  });

  it('searches a menu of 200 services, ignoring case and accents', async () => {
    await openBusiness({ services: LONG_MENU });
    await pressControl('See all 200 services');

    await enterText('Search services', ' KERATINE ');

    expect(await screen.findByText('Kératine treatment')).toBeOnTheScreen();
  });

  it('refuses an eleventh service', async () => {
    await openBusiness({ services: LONG_MENU });

    for (let index = 0; index < 11; index++) fireEvent.press(screen.getByText(`Service ${index}`));

    expect(screen.getByText('10 services · 2 h 30 min')).toBeOnTheScreen();
    expect(screen.getByText('One booking holds up to 10 services.')).toBeOnTheScreen();
  });

  it('shows the cached page offline', async () => {
    const app = await openBusiness();
    app.server.isReachable = false;

    await relaunchApp(app, BUSINESS_PATH);

    expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
    expect(screen.getByText('Classic cut')).toBeOnTheScreen();
  });

  it('explains a business that no longer exists', async () => {
    await launchApp(createCustomerApp(), '/businesses/closed');

    expect(await screen.findByText('This business has left Tenora')).toBeOnTheScreen();
  });
});

describe('Business photos', () => {
  const PHOTOS = ['first', 'second', 'third'].map((id) => ({
    id,
    thumbnailUrl: `/photos/${id}/thumbnail`,
    fullUrl: `/photos/${id}/full`,
  }));

  function swipeToIndex(index: number) {
    const { width, height } = Dimensions.get('window');
    fireEvent.scroll(screen.getByRole('button', { name: /photo 1 of 3/ }), {
      nativeEvent: {
        contentOffset: { x: index * width, y: 0 },
        contentSize: { width: PHOTOS.length * width, height },
        layoutMeasurement: { width, height },
      },
    });
  }

  it.each([
    [1, '2 / 3'],
    [-0.6, '1 / 3'],
  ])('counts a swipe to index %s as %s', async (index, expectedText) => {
    await openBusiness({ photos: PHOTOS });

    swipeToIndex(index);

    expect(screen.getByText(expectedText, { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('opens a pressed photo in the viewer', async () => {
    await openBusiness({ photos: PHOTOS });

    await pressControl('Northside Barbers, photo 1 of 3');

    expect(screen.getByRole('img', { name: 'Northside Barbers, photo 1 of 3' })).toBeOnTheScreen();
  });
});
