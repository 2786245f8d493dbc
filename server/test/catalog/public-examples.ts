import type { ExampleTable } from './example-request.js';

export const PUBLIC_EXAMPLES: ExampleTable = {
  getHealth: {},
  getSignInMethods: {},
  getPhoto: { path: { size: 'thumbnail' } },
  redeemInvite: ({ codes }) => ({ body: { code: codes.inviteCode } }),
  'requestCode by e-mail': ({ customer }) => ({ body: { email: customer.email } }),
  'requestCode by phone': ({ customer }) => ({ body: { phone: customer.phone, regionCode: 'US' } }),
  verifyCode: ({ customer, codes }) => ({
    body: { target: customer.email, code: codes.oneTimeCode, inviteCode: codes.inviteCode },
  }),
};
