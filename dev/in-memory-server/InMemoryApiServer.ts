import type { Problem, ProblemCode } from '@/api/generated';
import { createHttpClient, type Transport } from '@/api/transport';
import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import { Features } from './features';
import { InMemorySocket } from './InMemorySocket';
import {
  type Handler,
  type Handlers,
  matchOperation,
  type OperationArgs,
  type OperationId,
  ProblemResponse,
} from './operations';

const API_URL = 'http://localhost';

/** Backs the screen tests. It holds plain records and implements no loyalty or slot rule. */
export class InMemoryApiServer {
  /** Each feature's records, which tests arrange directly. */
  readonly records = new Features();
  readonly socket = new InMemorySocket();
  isReachable = true;

  readonly transport: Transport = {
    apiUrl: API_URL,
    httpClient: createHttpClient(API_URL, (config) => this.handleRequest(config)),
    createSocket: () => {
      void Promise.resolve().then(() => this.isReachable && this.socket.connect());
      return this.socket;
    },
  };

  private readonly handlers: Handlers = Object.assign(
    {},
    ...Object.values(this.records).map((feature) => feature.handlers),
  );
  private readonly requests: { operationId: OperationId; args: object }[] = [];
  private readonly responseGates = new Map<OperationId, Promise<void>>();
  private readonly lostResponses = new Set<OperationId>();

  setHandler<Id extends OperationId>(operationId: Id, handler: Handler<Id>): void {
    Object.assign(this.handlers, { [operationId]: handler });
  }

  refuseWith(operationId: OperationId, code: ProblemCode, fields?: Partial<Problem>): void {
    this.setHandler(operationId, () => {
      throw new ProblemResponse(code, fields);
    });
  }

  /** Holds the operation's responses back until the returned function is called. */
  delayResponses(operationId: OperationId): () => void {
    let release = (): void => undefined;
    this.responseGates.set(operationId, new Promise((resolve) => (release = resolve)));
    return release;
  }

  /** The next request takes effect, but its response never arrives. */
  loseNextResponse(operationId: OperationId): void {
    this.lostResponses.add(operationId);
  }

  listRequests<Id extends OperationId>(operationId: Id): OperationArgs<Id>[] {
    return this.requests
      .filter((request) => request.operationId === operationId)
      .map(({ args }) => args as OperationArgs<Id>);
  }

  private async handleRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    const networkError = new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    if (!this.isReachable) throw networkError;

    const body: unknown =
      typeof config.data === 'string'
        ? JSON.parse(config.data)
        : config.data && { file: config.data };
    const { operationId, args } = matchOperation(
      config.method ?? 'get',
      config.url ?? '',
      config.params,
      body,
    );
    this.requests.push({ operationId, args });
    const { status, data: text } = this.runHandler(operationId, args);
    const data =
      config.responseType === 'arraybuffer' ? new TextEncoder().encode(text).buffer : text;

    await this.responseGates.get(operationId);
    if (this.lostResponses.delete(operationId)) throw networkError;
    const response = { status, statusText: '', headers: {}, config, data };
    if (status !== 200)
      throw new AxiosError('Request failed', undefined, config, undefined, response);
    return response;
  }

  /** Serializes the result, so that the app never shares, or freezes, the server's records. */
  private runHandler(operationId: OperationId, args: object): { status: number; data: string } {
    const handler = this.handlers[operationId] as ((args: object) => unknown) | undefined;
    try {
      if (!handler) throw new Error(`InMemoryApiServer has no handler for ${operationId}`);
      const result = handler(args);
      return { status: 200, data: typeof result === 'string' ? result : JSON.stringify(result) };
    } catch (error) {
      if (error instanceof ProblemResponse)
        return { status: error.problem.status, data: JSON.stringify(error.problem) };
      console.error(error);
      throw error;
    }
  }
}
