import { registerRoute } from '../../http/registerRoute.ts';
import type { Api } from '../../http/routeDefinition.ts';
import { requireSession } from '../access/authorizers.ts';
import { deleteAccount } from './deleteAccount.ts';
import { accountDeletionSchema } from './schemas.ts';

export function registerAccountDeletionRoutes(api: Api): void {
  registerRoute(api, {
    operationId: 'deleteAccount',
    summary:
      'Leave the household and delete the account with its posts and comments',
    method: 'post',
    path: '/me/deletion',
    authorize: requireSession,
    body: accountDeletionSchema,
    handle: (dependencies, user, { body }) =>
      deleteAccount(dependencies, user, body),
  });
}
