import { API_URL, createCharge, createCustomer, signInAs } from '../support/api';
import { captureScreen } from '../support/captureScreen';
import { createReturningCustomer } from '../support/createReturningCustomer';
import { expect, openTab, pressButton, test } from '../support/test';

test('cards', async ({ openPhone }) => {
  const page = await openPhone({
    user: await signInAs({ target: 'sam@tenora.example' }),
    path: '/cards',
  });
  await expect(page.getByText(/A Treat at/)).toBeVisible();
  await captureScreen(page, 'cards/list');

  await pressButton(page, /Visit again to restart/);
  await expect(page.getByText(/Visit counted/).first()).toBeAttached();
  await captureScreen(page, 'cards/expired');

  await page.goto('/cards');
  await pressButton(page, /A Treat at/);
  await expect(page.getByText(/Treat earned/).first()).toBeAttached();
  await captureScreen(page, 'cards/detail');

  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.goto('/cards');
  await expect(page.getByText(/You're offline/)).toBeVisible();
  await captureScreen(page, 'cards/offline');
});

test('cards without data', async ({ openPhone }) => {
  const page = await openPhone({ user: await createCustomer(), path: '/profile' });
  await page.route(`${API_URL}/cards`, () => undefined);
  await openTab(page, 'Cards');
  await captureScreen(page, 'cards/loading');

  await page.route(`${API_URL}/cards`, (route) => route.abort());
  await page.reload();
  await expect(page.getByText('No connection, try again')).toBeVisible();
  await captureScreen(page, 'cards/error');

  await page.unrouteAll();
  await pressButton(page, 'Try again');
  await expect(page.getByText('No cards yet')).toBeVisible();
  await captureScreen(page, 'cards/empty');
});

test('scanning', async ({ openPhone }) => {
  const { customer, charge } = await createReturningCustomer(7);
  const page = await openPhone({ user: customer, path: '/scan' });
  await expect(page.getByText(/point at the code/)).toBeVisible();
  await captureScreen(page, 'scan/camera');

  await page.goto(`/pay/${charge.id}`);
  await expect(page.getByRole('button', { name: 'Confirm' })).toBeVisible();
  await captureScreen(page, 'scan/confirm');

  await page.route(`${API_URL}/charges/*/pay`, (route) => route.abort());
  await pressButton(page, 'Confirm');
  await expect(page.getByText('No connection, try again')).toBeVisible();
  await captureScreen(page, 'scan/confirm-offline');

  await page.unrouteAll();
  await pressButton(page, 'Confirm');
  await expect(page.getByText('Visit added (8/10)')).toBeVisible();
  await captureScreen(page, 'scan/visit-added');

  await page.reload();
  await expect(page.getByText('Already paid')).toBeVisible();
  await captureScreen(page, 'scan/already-paid');
});

test('the tenth visit', async ({ openPhone }) => {
  const { customer, charge } = await createReturningCustomer(9);
  const page = await openPhone({ user: customer, path: `/pay/${charge.id}` });
  await pressButton(page, 'Confirm');
  await expect(page.getByText('Reward ready')).toBeVisible();
  await captureScreen(page, 'scan/reward-ready');
});

test('a Treat and a small payment', async ({ openPhone }) => {
  const { business, customer } = await createReturningCustomer(10);
  const [card] = (await customer.call('GET', '/cards')).items;
  const rewardCharge = await createCharge(business, 2800, { rewardId: card.rewards[0].id });
  const page = await openPhone({ user: customer, path: `/pay/${rewardCharge.id}` });
  await expect(page.getByRole('button', { name: 'Confirm' })).toBeVisible();
  await captureScreen(page, 'scan/confirm-treat');

  await pressButton(page, 'Confirm');
  await expect(page.getByText('Treat used')).toBeVisible();
  await captureScreen(page, 'scan/treat-used');

  await page.goto(`/pay/${(await createCharge(business, 200)).id}`);
  await pressButton(page, 'Confirm');
  await expect(page.getByText('Below minimum')).toBeVisible();
  await captureScreen(page, 'scan/below-minimum');

  await page.goto('/pay/cut-off');
  await expect(page.getByText("We can't find this charge")).toBeVisible();
  await captureScreen(page, 'scan/not-found');
});

test('camera denied', async ({ openPhone }) => {
  const page = await openPhone({
    user: await createCustomer(),
    path: '/scan',
    permissions: { camera: 'blocked' },
  });
  await expect(page.getByText('Camera access is off')).toBeVisible();
  await captureScreen(page, 'scan/camera-denied');
});

test('a screen that fails to render', async ({ openPhone }) => {
  const page = await openPhone({ user: await createCustomer(), path: '/profile' });
  await page.route(`${API_URL}/cards`, (route) => route.fulfill({ json: { items: [{}] } }));
  await openTab(page, 'Cards');
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await captureScreen(page, 'cards/crash');
});
