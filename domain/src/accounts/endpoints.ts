import { z } from 'zod';

import type { Endpoint } from '../api/endpoint';
import { exactText, plainText } from '../api/fields';
import { mediaUrlSchema } from '../media/schemas';
import { resetCodeSchema } from './reset-code';
import {
  ageNoteSchema,
  birthDateSchema,
  currentPasswordSchema,
  displayNameSchema,
  emailSchema,
  handleSchema,
  MAX_BIO_LENGTH,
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
  editMe: {
    method: 'PATCH',
    path: '/me',
    summary: 'Change your profile, or whether you approve followers',
    body: z
      .object({
        displayName: displayNameSchema,
        handle: handleSchema,
        bio: plainText(MAX_BIO_LENGTH),
        avatarUrl: mediaUrlSchema.nullable(),
        approveFollowers: z.boolean('Send true or false.'),
        ageNoteRead: ageNoteSchema,
      })
      .partial(),
    response: meSchema,
  },
  changePassword: {
    method: 'PUT',
    path: '/me/password',
    summary: 'Change your password, which ends your other sign-ins',
    body: z.object({ currentPassword: currentPasswordSchema, newPassword: newPasswordSchema }),
  },
  requestResetCode: {
    method: 'POST',
    path: '/auth/reset-code',
    summary: 'Ask for a code to reset a password. The answer is the same whether or not the account exists',
    body: z.object({ email: emailSchema }),
    response: z.object({ delivery: z.enum(['email', 'operator']) }),
    status: 202,
  },
  resetPassword: {
    method: 'POST',
    path: '/auth/reset-password',
    summary: 'Set a new password with a code, end all sign-ins and start a new one',
    body: z.object({ email: emailSchema, code: resetCodeSchema, newPassword: newPasswordSchema }),
    response: signedInSchema,
  },
} as const satisfies Record<string, Endpoint>;
