import { AxiosError } from 'axios';
import { toApiError } from './apiError';
import { createHttpClient } from './transport';

it('times calls out after 15 seconds', () => {
  expect(createHttpClient('http://localhost').defaults.timeout).toBe(15_000);
});

it.each([
  ['a timeout', new AxiosError('timeout', AxiosError.ECONNABORTED)],
  [
    "a proxy's error page",
    Object.assign(new AxiosError(), { response: { status: 502, data: '<html>' } }),
  ],
  [
    'a 503',
    Object.assign(new AxiosError(), {
      response: { status: 503, data: { code: 'service_unavailable' } },
    }),
  ],
])('reports %s as no connection', (_description, error) => {
  expect(toApiError(error)).toEqual({ code: 'no_connection' });
});
