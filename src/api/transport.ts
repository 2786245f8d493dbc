import { type AxiosAdapter, type AxiosInstance, create as createAxios } from 'axios';
import { io } from 'socket.io-client';

const REQUEST_TIMEOUT_MS = 15_000;

/** The part of a socket.io client that the app uses. */
export interface RealtimeSocket {
  on: <Payload>(eventName: string, listener: (payload: Payload) => void) => void;
  emit: (
    eventName: string,
    room: string,
    acknowledge?: (result: { errorCode: string | null }) => void,
  ) => void;
  connect: () => void;
  disconnect: () => void;
  /** False after the server has refused or closed the connection: socket.io then does not retry. */
  readonly active: boolean;
}

export interface Transport {
  apiUrl: string;
  httpClient: AxiosInstance;
  createSocket: (token: string) => RealtimeSocket;
}

export function createHttpClient(apiUrl: string, adapter?: AxiosAdapter): AxiosInstance {
  return createAxios({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    paramsSerializer: { indexes: null },
    adapter,
  });
}

export function createTransport(apiUrl: string): Transport {
  return {
    apiUrl,
    httpClient: createHttpClient(apiUrl),
    createSocket: (token) =>
      io(apiUrl, { transports: ['websocket'], auth: { token }, forceNew: true }),
  };
}
