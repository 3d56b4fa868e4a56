import { decode } from 'base-64';
import { jwtDecode } from 'jwt-decode';

// jwt-decode requires a global atob.
globalThis.atob ??= decode;

type AccessTokenClaims = { userId: string; expiresAt: Date };

export function decodeAccessToken(accessToken: string): AccessTokenClaims {
  const { sub, exp } = jwtDecode<{ sub: string; exp: number }>(accessToken);
  return { userId: sub, expiresAt: new Date(exp * 1000) };
}
