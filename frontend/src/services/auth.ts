import { api } from './api';
import type {
  AccessTokenResponse,
  SignInCodeRequest,
  SignInResponse,
  SignInVerificationRequest,
} from './generated/schema';

export const authApi = api.injectEndpoints({
  endpoints: (build) => ({
    sendSignInCode: build.mutation<void, SignInCodeRequest>({
      query: (body) => ({ method: 'POST', path: '/auth/code', body }),
    }),
    verifySignInCode: build.mutation<SignInResponse, SignInVerificationRequest>({
      query: (body) => ({ method: 'POST', path: '/auth/verify', body }),
    }),
    renewAccessToken: build.mutation<AccessTokenResponse, void>({
      query: () => ({ method: 'POST', path: '/auth/renew' }),
    }),
  }),
});

export const { useSendSignInCodeMutation, useVerifySignInCodeMutation } = authApi;
