import { z } from 'zod';
import { registerRoute } from '../../http/registerRoute.ts';
import type { Api } from '../../http/routeDefinition.ts';
import { idSchema } from '../../schemas/common.ts';
import { requireComplexMember } from '../access/authorizers.ts';
import { authorSchema } from './schemas.ts';
import { blockUser, listBlockedUsers, unblockUser } from './userBlocks.ts';

const userParamsSchema = z.object({ userId: idSchema });

// A block changes only what the caller sees, so pending members may use these routes too.
export function registerBlockRoutes(api: Api): void {
  registerRoute(api, {
    operationId: 'listBlockedUsers',
    summary: 'List the authors that the caller has blocked',
    method: 'get',
    path: '/blocked-users',
    authorize: requireComplexMember,
    response: z.array(authorSchema),
    handle: listBlockedUsers,
  });

  registerRoute(api, {
    operationId: 'blockUser',
    summary: "Hide an author's posts and comments from the caller",
    method: 'put',
    path: '/blocked-users/{userId}',
    authorize: requireComplexMember,
    params: userParamsSchema,
    handle: (dependencies, viewer, { params }) =>
      blockUser(dependencies, viewer, params.userId),
  });

  registerRoute(api, {
    operationId: 'unblockUser',
    summary: 'Remove a block',
    method: 'delete',
    path: '/blocked-users/{userId}',
    authorize: requireComplexMember,
    params: userParamsSchema,
    handle: (dependencies, viewer, { params }) =>
      unblockUser(dependencies, viewer, params.userId),
  });
}
