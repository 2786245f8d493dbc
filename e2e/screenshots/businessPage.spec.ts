import { API_URL, createBusiness, createCharge, createCustomer, signInAs } from '../support/api';
import { captureScreen } from '../support/captureScreen';
import { expect, openTab, pressButton, test } from '../support/test';

const LONG_NAME =
  'The Extraordinarily Distinguished Gentlemen’s Grooming Parlour and Hot Towel Emporium of Old Buffalo';

test('business page', async ({ openPhone }) => {
  const page = await openPhone({
    user: await signInAs({ target: 'sam@tenora.example' }),
    path: '/discover',
  });
  await pressButton(page, /^Northside Barbers/);
  await page.getByRole('checkbox', { name: /^Classic cut/ }).click();
  await page.getByRole('checkbox', { name: /^Beard trim/ }).click();
  await page.mouse.wheel(0, -2000);
  await captureScreen(page, 'business-page/services');

  await pressButton(page, /photo 1 of/);
  await pressButton(page, 'Next photo');
  await captureScreen(page, 'business-page/photo-viewer');

  await pressButton(page, 'Close');
  for (const section of ['Team', 'About', 'Reviews']) {
    await openTab(page, section);
    await captureScreen(page, `business-page/${section.toLowerCase()}`);
  }

  await openTab(page, 'Team');
  await pressButton(page, /Dana/);
  await captureScreen(page, 'business-page/with-member');

  await openTab(page, 'Reviews');
  await pressButton(page, /See all \d+ reviews/);
  await expect(page.getByRole('progressbar')).toBeHidden();
  await captureScreen(page, 'reviews/list');

  await pressButton(page, 'Write a review');
  await pressButton(page, 'Post review');
  await captureScreen(page, 'reviews/form-invalid');
});

test('a long name, a long menu and a replaced review', async ({ openPhone }) => {
  const customer = await createCustomer();
  const services = Array.from({ length: 200 }, (_, index) => ({
    name: index === 1 ? LONG_NAME : `Treatment ${index + 1}`,
    priceCents: 2550 + index * 100,
    minutes: 45,
  }));
  const business = await createBusiness({ name: LONG_NAME, services, lat: 42.9, lng: -78.9 });
  const otherBusiness = await createBusiness({ name: 'Elmwood Barbers', lat: 42.9, lng: -78.9 });
  for (const visited of [business, otherBusiness])
    await customer.call('POST', `/charges/${(await createCharge(visited, 2800)).id}/pay`);
  await customer.call('PUT', `/businesses/${otherBusiness.id}/review`, { stars: 3 });

  const page = await openPhone({ user: customer, path: '/discover' });
  await page.getByLabel('Business or service').fill('Distinguished');
  await expect(page.getByText(LONG_NAME)).toBeVisible();
  await captureScreen(page, 'discover/long-name');

  await pressButton(page, /^The Extraordinarily Distinguished/);
  await expect(page.getByText('Treatment 3')).toBeVisible();
  await captureScreen(page, 'business-page/long-name');

  await pressButton(page, 'See all 200 services');
  await page.getByLabel('Search services').fill('19');
  await page.getByRole('checkbox', { name: /Treatment 190/ }).click();
  await captureScreen(page, 'business-page/long-menu');

  await pressButton(page, 'Close');
  await openTab(page, 'Reviews');
  await captureScreen(page, 'business-page/no-reviews');

  await pressButton(page, 'Write a review');
  await page.getByRole('radio', { name: '4 stars' }).click();
  await page
    .getByLabel('Comment (optional)')
    .fill('On time, and the best fade I have had in years.');
  await captureScreen(page, 'reviews/form');

  await pressButton(page, 'Post review');
  await expect(page.getByText('Replace your review of Elmwood Barbers?')).toBeVisible();
  await captureScreen(page, 'reviews/replace');

  await pressButton(page, 'Replace review');
  await pressButton(page, 'Edit your review');
  await pressButton(page, 'Delete your review');
  await captureScreen(page, 'reviews/delete');
});

test('business page without data', async ({ openPhone }) => {
  const page = await openPhone({ user: await createCustomer(), path: '/discover' });
  await page.route(`${API_URL}/businesses/*`, () => undefined);
  await pressButton(page, /^Northside Barbers/);
  await captureScreen(page, 'business-page/loading');

  await page.unrouteAll();
  await page.goto('/businesses/00000000-0000-4000-8000-000000000000');
  await expect(page.getByText('This business has left Tenora')).toBeVisible();
  await captureScreen(page, 'business-page/not-found');
});
