import { api } from './api';

/** Longer than the server's deadline of 50 s, so that the server reports a slow model. */
export const TEXT_STREAM_TIMEOUT_MS = 55_000;

const textStreamsApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** Makes the open request of clientRequestId return its approved text. */
    stopTextStream: build.mutation<void, string>({
      query: (clientRequestId) => ({ method: 'POST', path: `/text-streams/${clientRequestId}/stop` }),
    }),
  }),
});

export const { useStopTextStreamMutation } = textStreamsApi;
