import { registerRoute } from '../../http/registerRoute.ts';
import type { Api } from '../../http/routeDefinition.ts';
import { idempotencyHeadersSchema } from '../../schemas/common.ts';
import {
  allowAnonymous,
  requireConsent,
  requireSession,
} from '../access/authorizers.ts';
import { revokeSession } from '../users/sessions.ts';
import { changePassword } from './passwordChange.ts';
import {
  credentialsSchema,
  passwordChangeSchema,
  passwordResetInputSchema,
  sessionGrantSchema,
  signUpInputSchema,
  verificationRequestSchema,
} from './schemas.ts';
import { signIn } from './signIn.ts';
import { sendVerificationMail } from './verificationCodes.ts';
import { resetPassword, signUp } from './verifiedCredentials.ts';

export function registerAuthRoutes(api: Api): void {
  registerRoute(api, {
    operationId: 'signIn',
    summary: 'Create a session from an email address and password',
    method: 'post',
    path: '/auth/session',
    authorize: allowAnonymous,
    security: [],
    body: credentialsSchema,
    response: sessionGrantSchema,
    handle: (dependencies, caller, { body }) =>
      signIn(dependencies, caller, body),
  });

  registerRoute(api, {
    operationId: 'signOut',
    summary: 'Revoke this session and its push token',
    method: 'delete',
    path: '/auth/session',
    authorize: requireSession,
    handle: (dependencies, user) => revokeSession(dependencies, user.sessionId),
  });

  registerRoute(api, {
    operationId: 'requestVerificationCode',
    summary: 'Mail a code for sign-up or password reset',
    method: 'post',
    path: '/auth/verification-codes',
    authorize: allowAnonymous,
    security: [],
    headers: idempotencyHeadersSchema,
    body: verificationRequestSchema,
    handle: (dependencies, caller, { body, headers }) =>
      sendVerificationMail(
        dependencies,
        caller,
        body,
        headers['idempotency-key'],
      ),
  });

  registerRoute(api, {
    operationId: 'signUp',
    summary: 'Create an account with a mailed code',
    method: 'post',
    path: '/auth/sign-up',
    authorize: allowAnonymous,
    security: [],
    body: signUpInputSchema,
    response: sessionGrantSchema,
    handle: (dependencies, _caller, { body }) => signUp(dependencies, body),
  });

  registerRoute(api, {
    operationId: 'resetPassword',
    summary: 'Set a password with a mailed code and revoke all sessions',
    method: 'post',
    path: '/auth/password-reset',
    authorize: allowAnonymous,
    security: [],
    body: passwordResetInputSchema,
    response: sessionGrantSchema,
    handle: (dependencies, _caller, { body }) =>
      resetPassword(dependencies, body),
  });

  registerRoute(api, {
    operationId: 'changePassword',
    summary: 'Change the password and revoke the other sessions',
    method: 'put',
    path: '/me/password',
    authorize: requireConsent,
    headers: idempotencyHeadersSchema,
    body: passwordChangeSchema,
    handle: (dependencies, user, { body, headers }) =>
      changePassword(dependencies, user, body, headers['idempotency-key']),
  });
}
