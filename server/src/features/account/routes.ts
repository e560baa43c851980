import { z } from 'zod';
import { registerRoute } from '../../http/registerRoute.ts';
import type { Api } from '../../http/routeDefinition.ts';
import {
  allowAnonymous,
  requireConsent,
  requireSession,
} from '../access/authorizers.ts';
import { getConsentDocument } from '../consent/consent.ts';
import { consentDocumentSchema } from '../consent/schemas.ts';
import { acceptConsent, getAccount, updateAccount } from './account.ts';
import { accountSchema, accountUpdateSchema } from './schemas.ts';

export function registerAccountRoutes(api: Api): void {
  registerRoute(api, {
    operationId: 'getAccount',
    summary: 'Get the signed-in user with their complex and membership',
    method: 'get',
    path: '/me',
    authorize: requireSession,
    response: accountSchema,
    handle: getAccount,
  });

  registerRoute(api, {
    operationId: 'updateAccount',
    summary: 'Change the display name, language or notification settings',
    method: 'patch',
    path: '/me',
    authorize: requireConsent,
    body: accountUpdateSchema,
    response: accountSchema,
    handle: (dependencies, user, { body }) =>
      updateAccount(dependencies, user, body),
  });

  registerRoute(api, {
    operationId: 'getConsentDocument',
    summary: 'Get the current terms and privacy text',
    method: 'get',
    path: '/consent',
    authorize: allowAnonymous,
    security: [],
    response: consentDocumentSchema,
    handle: getConsentDocument,
  });

  registerRoute(api, {
    operationId: 'acceptConsent',
    summary: 'Record consent to the current version',
    method: 'post',
    path: '/consent',
    authorize: requireSession,
    body: z.object({ version: z.string().max(20) }),
    response: accountSchema,
    handle: (dependencies, user, { body }) =>
      acceptConsent(dependencies, user, body.version),
  });
}
