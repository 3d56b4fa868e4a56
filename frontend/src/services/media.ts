import { retry } from '@reduxjs/toolkit/query';

import { isApiError, type ApiError, type ApiResult } from '@/integrations/apiResult';
import type { HttpRequest } from '@/integrations/httpClient';
import type { PickedFile } from '@/integrations/mediaPicker';
import { isVideoMime } from '@/utils/mediaTypes';

import { api } from './api';
import { baseQuery } from './baseQuery';
import { MAX_UPLOAD_BYTES } from './generated/constraints';
import type { MediaResponse } from './generated/schema';

const MAX_RETRY_COUNT = 3;
const UPLOAD_TIMEOUT_MS = 300_000;

const TOO_LARGE_ERROR: ApiError = { status: 413, code: 'media_too_large', message: 'file exceeds the size limit' };

declare global {
  // The DOM's declaration lacks this overload of React Native's FormData.
  interface FormData {
    append(name: string, value: PickedFile): void;
  }
}

type UploadRequest = { file: PickedFile; onUploadProgress: (fraction: number) => void };

const retryingBaseQuery = retry(baseQuery, {
  retryCondition: (error, _request, { attempt }) =>
    attempt <= MAX_RETRY_COUNT && isApiError(error) && (error.code === 'network_error' || error.status >= 500),
});

function buildHttpRequest({ file, onUploadProgress }: UploadRequest): HttpRequest {
  const body = new FormData();
  body.append('file', file);
  return {
    method: 'POST',
    path: '/media',
    body,
    headers: { 'Content-Type': 'multipart/form-data' },
    timeoutMs: UPLOAD_TIMEOUT_MS,
    onUploadProgress,
  };
}

export const mediaApi = api.injectEndpoints({
  endpoints: (build) => ({
    getOwnMedia: build.query<MediaResponse, string>({ query: (mediaId) => ({ path: `/media/${mediaId}` }) }),
    uploadMedia: build.mutation<MediaResponse, UploadRequest>({
      async queryFn(request, queryApi) {
        const maxBytes = MAX_UPLOAD_BYTES[isVideoMime(request.file.type) ? 'video' : 'image'];
        // The server stops reading an oversized body, which a client can observe as a network error.
        if (request.file.size > maxBytes) return { error: TOO_LARGE_ERROR };
        return (await retryingBaseQuery(buildHttpRequest(request), queryApi, {})) as ApiResult<MediaResponse>;
      },
    }),
  }),
});

export const { useGetOwnMediaQuery } = mediaApi;
