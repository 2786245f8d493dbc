import { createBusiness, createCharge, createCustomer, type TestUser } from '../support/api';
import { expect, openTab, pressButton, test } from '../support/test';

async function recordVisit(customer: TestUser, business: { id: string; owner: TestUser }) {
  await customer.call('POST', `/charges/${(await createCharge(business, 2800)).id}/pay`);
}

test('acceptance 9: Review is hidden without a visit, and shown after one', async ({
  openPhone,
}) => {
  const [business, customer] = [await createBusiness(), await createCustomer()];
  const page = await openPhone({ user: customer, path: `/businesses/${business.id}` });
  const reviewButton = page.getByRole('button', { name: 'Review', exact: true });
  await expect(page.getByText('0/10')).toBeVisible();
  await expect(reviewButton).toBeHidden();

  await recordVisit(customer, business);
  await page.reload();

  await expect(reviewButton).toBeVisible();
});

test('a search ignores case and accents, and lists the nearest first', async ({ openPhone }) => {
  await createBusiness({ name: 'Éclat Alder', lat: 40.78 });
  await createBusiness({ name: 'Éclat Cedar', lat: 40.72 });
  await createBusiness({
    name: 'Birch Studio',
    lat: 40.75,
    services: [{ name: 'Éclat facial', priceCents: 6000, minutes: 45 }],
  });
  await createBusiness({ name: 'Dogwood Barbers' });
  const page = await openPhone({ user: await createCustomer(), path: '/discover' });

  await page.getByLabel('Business or service').fill('ECLAT');

  await expect(page.getByRole('button', { name: / · Barber · / })).toHaveText([
    /Éclat Cedar/,
    /Birch Studio/,
    /Éclat Alder/,
  ]);
});

test('a favourite is saved and listed under Favourites', async ({ openPhone }) => {
  await createBusiness({ name: 'Foxglove Barbers' });
  const page = await openPhone({ user: await createCustomer(), path: '/discover' });
  await page.getByLabel('Business or service').fill('Foxglove');

  await pressButton(page, 'Add Foxglove Barbers to favourites');
  await pressButton(page, 'Favourites');
  await expect(page.getByRole('heading', { name: 'Favourites' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Foxglove Barbers/ })).toBeVisible();
  await page.reload();

  await expect(
    page.getByRole('button', { name: 'Remove Foxglove Barbers from favourites' }),
  ).toBeVisible();
});

test('a second review in a category replaces the first after a confirmation', async ({
  openPhone,
}) => {
  const customer = await createCustomer();
  const firstBarber = await createBusiness({ name: 'Hazel Barbers' });
  const secondBarber = await createBusiness({ name: 'Ivy Barbers' });
  await recordVisit(customer, firstBarber);
  await recordVisit(customer, secondBarber);
  await customer.call('PUT', `/businesses/${firstBarber.id}/review`, { stars: 3 });
  const page = await openPhone({ user: customer, path: `/businesses/${secondBarber.id}` });

  await pressButton(page, 'Review');
  await page.getByRole('radio', { name: '5 stars' }).click();
  await page.getByLabel('Comment (optional)').fill('Best fade in town.');
  await pressButton(page, 'Post review');
  await expect(page.getByText('Replace your review of Hazel Barbers?')).toBeVisible();
  await pressButton(page, 'Replace review');

  await openTab(page, 'Reviews');
  await expect(page.getByRole('img', { name: 'Rated 5.0 from 1 review' })).toBeVisible();
  await expect(page.getByText('Best fade in town.')).toBeVisible();
  expect((await customer.call('GET', `/businesses/${firstBarber.id}`)).ratingCount).toBe(0);
});
