import { api } from './api';
import type { HealthResponse } from './generated/schema';

export const healthApi = api.injectEndpoints({
  endpoints: (build) => ({
    // A mutation, so that the result is never cached.
    checkHealth: build.mutation<HealthResponse, void>({ query: () => ({ path: '/health', timeoutMs: 3000 }) }),
  }),
});
