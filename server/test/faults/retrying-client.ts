import { vi } from 'vitest';
import type { ApiResponse } from '../../dev/api-client.js';
import type { Instance } from './cluster.js';

/** The app's request timeout. */
const REQUEST_TIMEOUT_MS = 15_000;
const RETRY_OPTIONS = { timeout: 60_000, interval: 20 };

type Method = 'GET' | 'PATCH' | 'POST';

/** Repeats a request, on alternating instances, until it gets an answer other than 5xx. */
export class RetryingClient {
  requestCount = 0;
  readonly failureCounts = { connectionError: 0, status503: 0, other5xx: 0 };

  constructor(private readonly instances: Instance[]) {}

  send(caller: { token: string }, method: Method, path: string, body?: object) {
    const headers = {
      Authorization: `Bearer ${caller.token}`,
      ...(body && { 'Content-Type': 'application/json' }),
    };
    return vi.waitFor(
      () => this.sendOnce(path, { method, headers, body: JSON.stringify(body) }),
      RETRY_OPTIONS,
    );
  }

  private async sendOnce(path: string, options: RequestInit) {
    const urls = this.instances.flatMap(({ url }) => url ?? []);
    if (urls.length === 0) throw new Error('No instance is listening');
    const response = await this.fetchJson(urls[this.requestCount++ % urls.length] + path, options);
    if (response.status < 500) return response;

    this.failureCounts[response.status === 503 ? 'status503' : 'other5xx']++;
    throw new Error(`${path} answered ${response.status}`);
  }

  private async fetchJson(
    url: string,
    options: RequestInit,
  ): Promise<Pick<ApiResponse, 'body' | 'status'>> {
    try {
      const response = await fetch(url, {
        ...options,
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      });
      return { status: response.status, body: await response.json() };
    } catch (error) {
      this.failureCounts.connectionError++;
      throw error;
    }
  }
}
