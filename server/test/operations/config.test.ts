import { expect, it } from 'vitest';
import { loadConfig } from '../../src/config/config.js';
import { PRODUCTION_ENVIRONMENT } from './production-environment.js';

it.each([
  [
    { TRUST_PROXY: 'true' },
    'TRUST_PROXY must be a hop count from 0 to 9, or a comma-separated list',
  ],
  [
    { SMS_GATEWAY_URL: 'https://user:secret@sms.tenora.example' },
    'SMS_GATEWAY_URL must not contain a user name or password',
  ],
])('refuses %j', (variables, expectedMessage) => {
  expect(() => loadConfig({ ...PRODUCTION_ENVIRONMENT, ...variables })).toThrow(expectedMessage);
});
