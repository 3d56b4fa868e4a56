import type { BaseQueryFn } from '@reduxjs/toolkit/query';

import type { ApiError } from '@/integrations/apiResult';
import type { HttpRequest } from '@/integrations/httpClient';
import type { Integrations } from '@/integrations/Integrations';

import { connectivityChanged, sessionExpired } from './actions';

// RootState and ThunkExtra are derived from the API, so the parts that it reads are declared here.
type RequiredState = { session: { accessToken: string | null }; connectivity: { isOnline: boolean } };
type RequiredExtra = { integrations: Integrations };

export const baseQuery: BaseQueryFn<HttpRequest, unknown, ApiError> = async (
  request,
  { dispatch, getState, extra, signal },
) => {
  const readState = getState as () => RequiredState;
  const { httpClient } = (extra as RequiredExtra).integrations;
  const { accessToken } = readState().session;

  const result = await httpClient.sendRequest({
    ...request,
    headers: { ...request.headers, ...(accessToken && { Authorization: `Bearer ${accessToken}` }) },
    signal,
  });

  const isOnline = result.error?.code !== 'network_error';
  if (!signal.aborted && isOnline !== readState().connectivity.isOnline) dispatch(connectivityChanged(isOnline));
  if (result.error?.status === 401) dispatch(sessionExpired());
  return result;
};
