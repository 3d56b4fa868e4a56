import { api } from './api';
import { CONTENT_VISIBILITY_TAGS } from './contentVisibility';
import type { QueuedReportPage, ReportRequest, ReportResponse } from './generated/schema';
import { CURSOR_PAGINATION, type Cursor } from './pagination';

export type ReportDecision = 'hide' | 'dismiss';

const reportsApi = api.injectEndpoints({
  endpoints: (build) => ({
    createReport: build.mutation<ReportResponse, ReportRequest>({
      query: (body) => ({ method: 'POST', path: '/reports', body }),
    }),
    listOpenReports: build.infiniteQuery<QueuedReportPage, void, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ pageParam }) => ({ path: '/reports', params: { cursor: pageParam } }),
      providesTags: ['Report'],
    }),
    closeReport: build.mutation<void, { reportId: string; decision: ReportDecision }>({
      query: ({ reportId, decision }) => ({ method: 'POST', path: `/reports/${reportId}/${decision}` }),
      // The queue also refetches after an error, because another moderator may have closed the report.
      invalidatesTags: (_result, error, { decision }) =>
        !error && decision === 'hide' ? ['Report', ...CONTENT_VISIBILITY_TAGS] : ['Report'],
    }),
  }),
});

export const { useCreateReportMutation, useListOpenReportsInfiniteQuery, useCloseReportMutation } = reportsApi;
