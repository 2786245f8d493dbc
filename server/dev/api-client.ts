import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import type { InjectOptions, LightMyRequestResponse } from 'fastify';

export interface ApiResponse {
  status: number;
  headers: LightMyRequestResponse['headers'];
  /** Parsed JSON, or undefined for another media type. */
  body: ReturnType<typeof JSON.parse>;
  rawBody: Buffer;
}

/** Calls the server's routes in process, as one user or signed out. */
export class ApiClient {
  constructor(
    private readonly app: NestFastifyApplication,
    readonly token?: string,
    private readonly ipAddress?: string,
  ) {}

  get(url: string, query?: InjectOptions['query']): Promise<ApiResponse> {
    return this.send({ method: 'GET', url, query });
  }

  post(url: string, body?: object): Promise<ApiResponse> {
    return this.send({ method: 'POST', url, body });
  }

  put(url: string, body?: object): Promise<ApiResponse> {
    return this.send({ method: 'PUT', url, body });
  }

  patch(url: string, body: object): Promise<ApiResponse> {
    return this.send({ method: 'PATCH', url, body });
  }

  delete(url: string): Promise<ApiResponse> {
    return this.send({ method: 'DELETE', url });
  }

  uploadFile(method: 'POST' | 'PUT', url: string, content: Buffer | string): Promise<ApiResponse> {
    const body = new FormData();
    body.append('file', new Blob([Buffer.from(content)]), 'upload');
    return this.send({ method, url, body });
  }

  async send(options: InjectOptions): Promise<ApiResponse> {
    const authorization = this.token ? { authorization: `Bearer ${this.token}` } : {};
    const response = await this.app.inject({
      ...options,
      headers: { ...authorization, ...options.headers },
      remoteAddress: this.ipAddress,
    });
    const isJson = String(response.headers['content-type']).includes('json');
    return {
      status: response.statusCode,
      headers: response.headers,
      body: isJson ? response.json() : undefined,
      rawBody: response.rawPayload,
    };
  }
}

/** Returns the body of a successful response, and throws for any other. */
export async function requireBody<Body = ApiResponse['body']>(
  request: Promise<ApiResponse>,
): Promise<Body> {
  const { status, body } = await request;
  if (status !== 200)
    throw new Error(`status must be 200, received ${status}: ${JSON.stringify(body)}`);
  return body as Body;
}
