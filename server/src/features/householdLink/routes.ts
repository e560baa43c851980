import { z } from 'zod';
import { registerRoute } from '../../http/registerRoute.ts';
import type { Api } from '../../http/routeDefinition.ts';
import { createTextSchema } from '../../schemas/text.ts';
import { requireConsent } from '../access/authorizers.ts';
import { accountSchema } from '../account/schemas.ts';
import { searchComplexes } from '../complexes/complexes.ts';
import { complexSummarySchema } from '../complexes/schemas.ts';
import { linkHousehold } from './linkHousehold.ts';
import { linkInputSchema } from './schemas.ts';

export function registerHouseholdLinkRoutes(api: Api): void {
  registerRoute(api, {
    operationId: 'searchComplexes',
    summary: 'Search complexes by name and address',
    method: 'get',
    path: '/complexes',
    authorize: requireConsent,
    query: z.object({
      search: createTextSchema(100, { allowEmpty: true }).default(''),
    }),
    response: z.array(complexSummarySchema),
    handle: (dependencies, _user, { query }) =>
      searchComplexes(dependencies, query.search),
  });

  registerRoute(api, {
    operationId: 'linkHousehold',
    summary: 'Join a household as its head or as a pending member',
    method: 'post',
    path: '/households/link',
    authorize: requireConsent,
    body: linkInputSchema,
    response: accountSchema,
    handle: (dependencies, user, { body }) =>
      linkHousehold(dependencies, user, body),
  });
}
