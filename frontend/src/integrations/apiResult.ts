import type { ErrorCode } from '@/services/generated/schema';

export type ApiError = {
  /** The HTTP status, or 0 if no response arrived. */
  status: number;
  code: ErrorCode | 'network_error';
  message: string;
};

export type ApiResult<Data = unknown> = { data: Data; error?: undefined } | { error: ApiError; data?: undefined };

export const NETWORK_ERROR: ApiError = { status: 0, code: 'network_error', message: 'The server did not respond' };

export function isApiError(error: unknown): error is ApiError {
  return typeof error === 'object' && error !== null && 'status' in error && 'code' in error;
}

export function hasErrorCode(error: unknown, code: ApiError['code']): boolean {
  return isApiError(error) && error.code === code;
}
