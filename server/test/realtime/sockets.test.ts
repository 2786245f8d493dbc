import { expect, it } from 'vitest';
import {
  createBusinessAndCustomer,
  createMemberFixture,
  createUserFixture,
} from '../support/fixtures.js';
import { createChargeFixture } from '../support/loyalty-fixtures.js';
import { useTestServer } from '../support/test-server.js';
import { connectSocket, joinRoom, waitForEvent } from '../support/test-socket.js';

const server = useTestServer();

it('sends charge:paid to the room of the charge', async () => {
  const { business, customer } = await createBusinessAndCustomer(server);
  const charge = await createChargeFixture(business, 2500);
  const socket = await connectSocket(server, business.owner.token);
  await joinRoom(socket, `charge:${charge.id}`);
  const event = waitForEvent(socket, 'charge:paid');

  await customer.api.post(`/charges/${charge.id}/pay`);

  expect(await event).toEqual({ chargeId: charge.id });
});

it('refuses a handshake without a valid token', async () => {
  await expect(connectSocket(server, 'unknown-token')).rejects.toThrow('unauthenticated');
});

it('keeps a customer out of the room of a charge', async () => {
  const { business, customer } = await createBusinessAndCustomer(server);
  const charge = await createChargeFixture(business, 2500);

  expect(await joinRoom(await connectSocket(server, customer.token), `charge:${charge.id}`)).toBe(
    'not_found',
  );
});

it('keeps a member without the charge permission out of the room of a charge', async () => {
  const { business } = await createBusinessAndCustomer(server);
  const member = await createMemberFixture(server, business, ['agenda']);
  const charge = await createChargeFixture(business, 2500);

  expect(await joinRoom(await connectSocket(server, member.token), `charge:${charge.id}`)).toBe(
    'permission_denied',
  );
});

it("refuses another user's room", async () => {
  const { business, customer } = await createBusinessAndCustomer(server);

  expect(
    await joinRoom(await connectSocket(server, business.owner.token), `user:${customer.id}`),
  ).toBe('invalid_input');
});

it('disconnects the socket on sign-out', async () => {
  const user = await createUserFixture(server);
  const disconnection = waitForEvent(await connectSocket(server, user.token), 'disconnect');

  await user.api.post('/auth/sign-out');

  expect(await disconnection).toBe('io server disconnect');
});
