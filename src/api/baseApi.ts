import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';
import type { AxiosRequestConfig } from 'axios';
import type { AppDependencies } from '@/config/dependencies';
import { selectToken, sessionEnded, type SessionState } from '@/store/sessionSlice';
import { type ApiError, toApiError } from './apiError';
import { DEFERRED_ERROR, isEndpointHidden } from './hiddenQueries';

interface ApiRequest {
  url: string;
  method?: string;
  params?: object;
  body?: object;
  /** Returns the response's bytes instead of decoding them. */
  isBinary?: boolean;
}

const FILE_TIMEOUT_MS = 60_000;

const BINARY_RESPONSE_CONFIG: AxiosRequestConfig = {
  responseType: 'arraybuffer',
  timeout: FILE_TIMEOUT_MS,
  // A refusal is still a JSON problem document.
  transformResponse: (data: ArrayBuffer, _headers, status): unknown =>
    status === 200 ? new Uint8Array(data) : JSON.parse(new TextDecoder().decode(data)),
};

function toRequestData(body: object | undefined): { data?: object; timeout?: number } {
  if (!body || !('file' in body)) return { data: body };
  const data = new FormData();
  data.append('file', body.file as Blob);
  return { data, timeout: FILE_TIMEOUT_MS };
}

const sendRequest: BaseQueryFn<ApiRequest, unknown, ApiError | typeof DEFERRED_ERROR> = async (
  { url, method = 'GET', params, body, isBinary },
  { extra, getState, dispatch, signal, endpoint },
) => {
  if (isEndpointHidden(endpoint)) return { error: DEFERRED_ERROR };
  const getToken = (): string | null => selectToken(getState() as { session: SessionState });
  const token = getToken();
  try {
    const { data } = await (extra as AppDependencies).transport.httpClient.request({
      url,
      method,
      params,
      signal,
      // Without a body, axios would declare a form content type on Android.
      headers: {
        Authorization: token && `Bearer ${token}`,
        ...(!body && { 'Content-Type': false }),
      },
      ...toRequestData(body),
      ...(isBinary && BINARY_RESPONSE_CONFIG),
    });
    // A response that outlives its session must not reach the next user's cache.
    return getToken() === token ? { data } : { error: { code: 'unauthenticated' } };
  } catch (error) {
    const apiError = toApiError(error);
    if (apiError.code === 'unauthenticated' && token && getToken() === token)
      dispatch(sessionEnded());
    return { error: apiError };
  }
};

/** Endpoints are added by the generated client. Import `api` and its hooks from `@/api/generated`. */
export const baseApi = createApi({
  baseQuery: sendRequest,
  endpoints: () => ({}),
  keepUnusedDataFor: 600,
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
});
