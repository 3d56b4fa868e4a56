import { createAction } from '@reduxjs/toolkit';

/** The access token expired or the server rejected it. */
export const sessionExpired = createAction('session/expired');

/** The payload is whether the server is reachable. */
export const connectivityChanged = createAction<boolean>('connectivity/changed');
