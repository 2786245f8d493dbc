import { expect, it } from 'vitest';
import { requireBody } from '../../dev/api-client.js';
import {
  createPhotoFixture,
  getBusinessDetail,
  markBusinessClosed,
} from '../support/discovery-fixtures.js';
import {
  createBusinessAndCustomer,
  createBusinessFixture,
  createStaffFixture,
} from '../support/fixtures.js';
import { earnReward, payNewCharge } from '../support/loyalty-fixtures.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

it('acceptance 9: a customer with no visit at a business cannot review it', async () => {
  const { business, customer } = await createBusinessAndCustomer(server);
  await payNewCharge({ business: await createBusinessFixture(server), customer }, 500);

  expect(await getBusinessDetail(customer, business)).toMatchObject({
    canReview: false,
    card: null,
  });
});

it('allows a review after a counted visit', async () => {
  const fixture = await createBusinessAndCustomer(server);
  await payNewCharge(fixture, 500);

  expect(await getBusinessDetail(fixture.customer, fixture.business)).toMatchObject({
    canReview: true,
    card: { count: 1 },
  });
});

it('returns the details, the open status and the distance', async () => {
  const hours = [{ weekday: 1, open: '09:00', close: '18:00' }];
  const { business, customer } = await createBusinessAndCustomer(server, { hours });

  const { body } = await customer.api.get(`/businesses/${business.id}`, {
    lat: '40.73',
    lng: '-73.95',
  });

  expect(body).toMatchObject({
    name: 'Northside Barbers',
    address: '12 Bedford Ave, Brooklyn',
    lat: 40.72,
    lng: -73.95,
    timeZone: 'America/New_York',
    hours,
    distanceMeters: 1112,
    openStatus: { isOpen: false, opensAt: '2027-02-01T09:00:00-05:00' },
    starCounts: [0, 0, 0, 0, 0],
  });
});

it("includes the available rewards of the caller's card", async () => {
  const fixture = await createBusinessAndCustomer(server);
  const rewardId = await earnReward(server, fixture, 1000);

  const { card } = await getBusinessDetail(fixture.customer, fixture.business);

  expect(card.rewards).toEqual([{ id: rewardId, capCents: 1000 }]);
});

it('lists the photos in gallery order', async () => {
  const { business, customer } = await createBusinessAndCustomer(server);
  const expectedPhotos = [await createPhotoFixture(business), await createPhotoFixture(business)];

  expect((await getBusinessDetail(customer, business)).photos).toEqual(expectedPhotos);
});

it('omits an inactive service', async () => {
  const { business, customer } = await createBusinessAndCustomer(server);
  const url = `/businesses/${business.id}/services/${business.serviceIds.beard}`;
  await requireBody(business.owner.api.patch(url, { active: false }));

  const { services } = await getBusinessDetail(customer, business);

  expect(services).toMatchObject([{ name: 'Classic cut' }, { name: 'Skin fade' }]);
});

it('lists the active members with the services that each performs', async () => {
  const { business, customer } = await createBusinessAndCustomer(server);
  const { cut, beard, fade } = business.serviceIds;
  await createStaffFixture(server, business, { serviceIds: [fade], acceptsBookings: false });
  await createStaffFixture(server, business, { displayName: 'Theo', active: false });

  expect((await getBusinessDetail(customer, business)).staff).toMatchObject([
    { displayName: 'Marco Bellini', acceptsBookings: true, serviceIds: [cut, beard, fade] },
    { displayName: 'Dana', acceptsBookings: false, serviceIds: [fade] },
  ]);
});

it('returns 404 for a closed business', async () => {
  const { business, customer } = await createBusinessAndCustomer(server);
  await markBusinessClosed(server, business);

  expect((await customer.api.get(`/businesses/${business.id}`)).status).toBe(404);
});

it('omits the fields that its response schema does not declare', async () => {
  const { business, customer } = await createBusinessAndCustomer(server);

  const detail = await getBusinessDetail(customer, business);

  expect(detail).not.toHaveProperty('closures');
  expect(detail.staff[0]).not.toHaveProperty('photoId');
});
