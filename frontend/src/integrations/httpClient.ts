import { create } from 'apisauce';

import type { ErrorResponse } from '@/services/generated/schema';

import { NETWORK_ERROR, type ApiResult } from './apiResult';

const DEFAULT_TIMEOUT_MS = 15_000;

export type HttpRequest = {
  method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  /** Null and undefined values are omitted. */
  params?: Record<string, string | number | boolean | null | undefined>;
  body?: unknown;
  headers?: Record<string, string>;
  timeoutMs?: number;
  signal?: AbortSignal;
  /** Receives a fraction from 0 to 1. */
  onUploadProgress?: (fraction: number) => void;
};

export interface HttpClient {
  sendRequest(request: HttpRequest): Promise<ApiResult>;
}

export function createHttpClient(apiUrl: string): HttpClient {
  const client = create({ baseURL: apiUrl });

  return {
    async sendRequest({ method = 'GET', path, params, body, headers, timeoutMs, signal, onUploadProgress }) {
      const response = await client.any<unknown, Partial<ErrorResponse>>({
        method,
        url: path,
        params,
        data: body,
        headers,
        signal,
        timeout: timeoutMs ?? DEFAULT_TIMEOUT_MS,
        onUploadProgress: onUploadProgress && (({ progress = 0 }) => onUploadProgress(progress)),
      });
      if (response.ok) return { data: response.data };
      if (!response.status) return { error: NETWORK_ERROR };
      // A response from a proxy has no {code, message} body.
      const { code = 'service_unavailable', message = response.problem } = response.data ?? {};
      return { error: { status: response.status, code, message } };
    },
  };
}
