import { expect, it } from 'vitest';
import { createAnonymousClient, useTestServer } from '../support/test-server.js';

const server = useTestServer({ smsSender: undefined });

it('reports that phone sign-in is unavailable', async () => {
  const response = await createAnonymousClient(server).get('/auth/methods');

  expect(response.body).toEqual({ isPhoneAvailable: false });
});

it('refuses a code request for a phone number', async () => {
  const response = await createAnonymousClient(server).post('/auth/request', {
    phone: '+12125550142',
  });

  expect(response).toMatchObject({ status: 422, body: { code: 'phone_sign_in_unavailable' } });
});
