import { expect, it } from 'vitest';
import { toNetworkKey } from '../../src/access/rate-limiter.js';

it.each([
  ['198.51.100.7', '198.51.100.7'],
  ['::ffff:198.51.100.7', '198.51.100.7'],
  ['2001:db8:1:2:aaaa:bbbb:cccc:dddd', '2001:db8:1:2::'],
  ['2001:DB8:1:2::1', '2001:db8:1:2::'],
  ['2001:db8:1:3::1', '2001:db8:1:3::'],
])('counts the attempts of %s against %s', (ipAddress, expectedKey) => {
  expect(toNetworkKey(ipAddress)).toBe(expectedKey);
});
