import { randomUUID } from 'node:crypto';
import { addTeamMember } from '../support/addTeamMember';
import { createBusiness, createCustomer } from '../support/api';
import { inviteMember, joinTeam } from '../support/joinTeam';
import { signUp } from '../support/signUp';
import { expect, pressButton, test } from '../support/test';

test('a new user joins with a team code, and gains Charge while the app is open', async ({
  openPhone,
}) => {
  const business = await createBusiness();
  const ownerPage = await openPhone({ user: business.owner, path: '/business/team/new' });
  await ownerPage.getByRole('textbox', { name: 'Name' }).fill('Nina');
  await ownerPage.getByRole('radio', { name: /With the app/ }).click();
  await pressButton(ownerPage, 'Add and get a code');
  const code = await ownerPage.getByText(/^\w{4}-\w{4}$/).innerText();

  const memberPage = await openPhone();
  await signUp(memberPage, code, 'Nina Patel');
  await expect(memberPage).toHaveURL(/\/business\/agenda/);
  const memberTabs = memberPage.getByRole('tab', { name: /^(Agenda|Clients|Charge|Sales|More)$/ });
  await expect(memberTabs).toHaveText([/Agenda/, /More/]);

  await expect(ownerPage.getByText('Has app').last()).toBeVisible();
  await ownerPage.getByRole('switch', { name: 'Charge' }).click();
  await pressButton(ownerPage, 'Save changes');

  await expect(memberTabs).toHaveText([/Agenda/, /Charge/, /More/]);
});

test('an existing user joins a team from Profile', async ({ openPhone }) => {
  const { code } = await inviteMember(await createBusiness(), 'Sam');
  const page = await openPhone({ user: await createCustomer(), path: '/profile' });

  await pressButton(page, /Join a team/);
  await page.getByLabel('Invite code').fill(code);
  await pressButton(page, 'Join team');

  await expect(page).toHaveURL(/\/business\/agenda/);
});

test('a member added by name is on the team', async ({ openPhone }) => {
  const business = await createBusiness();
  const page = await openPhone({ user: business.owner });

  await addTeamMember(page, 'Luis');

  const team = await business.owner.call('GET', `/businesses/${business.id}/staff`);
  expect(team.items[1]).toMatchObject({ displayName: 'Luis', hasApp: false });
});

test("a member's day off removes a customer's slots", async ({ openPhone }) => {
  const business = await createBusiness();
  const { staffId } = await inviteMember(business, 'Luis');
  const customerPage = await openPhone({
    user: await createCustomer(),
    path: `/businesses/${business.id}/book?serviceIds=${business.services[0].id}&staffId=${staffId}`,
  });
  const earliestSlot = customerPage.getByRole('radio', { name: /^\d+:\d\d [AP]M$/ }).first();
  await expect(earliestSlot).toHaveText('10:45 AM');
  const ownerPage = await openPhone({ user: business.owner, path: `/business/team/${staffId}` });

  await pressButton(ownerPage, /Weekly hours/);
  await ownerPage.getByRole('switch', { name: 'Same as the business' }).click();
  await ownerPage.getByRole('switch', { name: 'Thursday' }).click();
  await pressButton(ownerPage, 'Save');
  await expect(ownerPage.getByText('6 days a week')).toBeVisible();
  await customerPage.reload();

  await expect(earliestSlot).toHaveText('9:00 AM');
});

test("deactivation hands a member's booking over and ends their access at once", async ({
  openPhone,
}) => {
  const business = await createBusiness();
  const member = await joinTeam(business);
  const customer = await createCustomer();
  const booking = await customer.call('POST', '/bookings', {
    id: randomUUID(),
    businessId: business.id,
    serviceIds: [business.services[0].id],
    staffId: member.staffId,
    start: '2027-01-15T10:00:00-05:00',
  });
  const memberPage = await openPhone({ user: member });
  await expect(memberPage.getByRole('tab', { name: 'More' })).toBeVisible();
  const ownerPage = await openPhone({ user: business.owner, path: '/business/team' });

  await pressButton(ownerPage, /Dana/);
  await pressButton(ownerPage, 'Deactivate');
  await pressButton(ownerPage, 'Move all');
  await ownerPage.getByRole('radio', { name: 'Marco Bellini' }).click();
  await pressButton(ownerPage, 'Move 1 booking');
  await pressButton(ownerPage, 'Deactivate now');
  await pressButton(ownerPage, 'Deactivate member');

  await expect(
    memberPage.getByText("You're no longer on the Elm Street Barbers team."),
  ).toBeVisible();
  await expect(memberPage).toHaveURL(/\/discover/);
  await expect(ownerPage.getByRole('button', { name: /Dana.*Inactive/ })).toBeVisible();
  expect((await customer.call('GET', `/bookings/${booking.id}`)).staff.name).toBe('Marco Bellini');
});
