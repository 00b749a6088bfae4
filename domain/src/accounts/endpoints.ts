import { z } from 'zod';

import type { Endpoint } from '../api/endpoint';
import { exactText } from '../api/fields';
import {
  birthDateSchema,
  currentPasswordSchema,
  displayNameSchema,
  emailSchema,
  handleSchema,
  meSchema,
  newPasswordSchema,
  signedInSchema,
  tokensSchema,
} from './schemas';

const refreshTokenBody = z.object({ refreshToken: exactText(200) });

export const accountEndpoints = {
  signUp: {
    method: 'POST',
    path: '/auth/sign-up',
    summary: 'Create an account and sign in',
    body: z.object({
      email: emailSchema,
      password: newPasswordSchema,
      displayName: displayNameSchema,
      handle: handleSchema,
      birthDate: birthDateSchema,
    }),
    response: signedInSchema,
    status: 201,
  },
  signIn: {
    method: 'POST',
    path: '/auth/sign-in',
    summary: 'Sign in',
    body: z.object({ email: emailSchema, password: currentPasswordSchema }),
    response: signedInSchema,
  },
  refresh: {
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Exchange a refresh token for new tokens',
    body: refreshTokenBody,
    response: tokensSchema,
  },
  signOut: {
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'End the sign-in that a refresh token belongs to',
    body: refreshTokenBody,
  },
  me: { method: 'GET', path: '/me', summary: 'Your account, and what it may do', response: meSchema },
} as const satisfies Record<string, Endpoint>;
