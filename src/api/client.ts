import axios, {isAxiosError, type AxiosRequestConfig} from 'axios';
import {ApiError, hasErrorCode} from './ApiError';
import {parseErrorResponse} from './errorResponse';

export const REQUEST_TIMEOUT_MS = 15_000;
const PUBLIC_PATH = /^\/(auth\/|health$)/;

export interface ApiClientOptions {
  serverUrl: string;
  getAccessToken(): Promise<string>;
  /** Returns a token to use in place of `rejectedToken`. */
  refreshAccessToken(rejectedToken: string): Promise<string>;
  onError(error: unknown): void;
}

const httpClient = axios.create({timeout: REQUEST_TIMEOUT_MS, paramsSerializer: {indexes: null}});
let clientOptions: ApiClientOptions | undefined;

export function configureApiClient(options: ApiClientOptions): void {
  clientOptions = options;
}

function getClientOptions(): ApiClientOptions {
  if (!clientOptions) {
    throw new Error('configureApiClient must be called before the first request');
  }
  return clientOptions;
}

export function getServerUrl(): string {
  return getClientOptions().serverUrl;
}

export function getDeviceTimeZone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}

function toApiError(error: unknown): unknown {
  if (!isAxiosError(error)) {
    return error;
  }
  if (error.response) {
    return parseErrorResponse(error.response.data, Number(error.response.headers['retry-after']) * 1000 || undefined);
  }
  return new ApiError(error.code === 'ECONNABORTED' ? 'timeout' : 'network_error', error.message);
}

/** Sends one request, without a token refresh and without reporting its error. */
export async function sendHttpRequest<Result>(config: AxiosRequestConfig, accessToken?: string): Promise<Result> {
  const headers = {
    ...config.headers,
    'X-Time-Zone': getDeviceTimeZone(),
    Authorization: accessToken && `Bearer ${accessToken}`,
  };
  try {
    const response = await httpClient.request<Result>({...config, baseURL: getServerUrl(), headers});
    // A captive portal or a proxy may answer 200 with a page of its own.
    if (String(response.headers['content-type']).startsWith('text/html')) {
      throw parseErrorResponse(response.data);
    }
    return response.data;
  } catch (error) {
    throw toApiError(error);
  }
}

/** Calls `send` with an access token, and once more after a refresh. JSON calls, transfers and the socket share it. */
export async function sendAuthorised<Result>(send: (accessToken: string) => Promise<Result>): Promise<Result> {
  const {getAccessToken, refreshAccessToken, onError} = getClientOptions();
  try {
    const accessToken = await getAccessToken();
    return await send(accessToken).catch(async error => {
      if (hasErrorCode(error, 'unauthenticated')) {
        return send(await refreshAccessToken(accessToken));
      }
      throw error;
    });
  } catch (error) {
    onError(error);
    throw error;
  }
}

/** The transport of every generated call. */
export function sendRequest<Result>(config: AxiosRequestConfig): Promise<Result> {
  return PUBLIC_PATH.test(config.url ?? '')
    ? sendHttpRequest(config)
    : sendAuthorised(accessToken => sendHttpRequest(config, accessToken));
}
