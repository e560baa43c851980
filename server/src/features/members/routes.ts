import { z } from 'zod';
import { registerRoute } from '../../http/registerRoute.ts';
import type { Api } from '../../http/routeDefinition.ts';
import { requireActiveMember } from '../access/authorizers.ts';
import {
  approveMember,
  removeMember,
  transferHeadRole,
} from './memberChanges.ts';
import { listMembers } from './memberList.ts';
import { householdMemberSchema, membershipParamsSchema } from './schemas.ts';

export function registerMemberRoutes(api: Api): void {
  registerRoute(api, {
    operationId: 'listMembers',
    summary:
      "List the household's members and, for the head, its pending requests",
    method: 'get',
    path: '/household/members',
    authorize: requireActiveMember,
    response: z.array(householdMemberSchema),
    handle: listMembers,
  });

  registerRoute(api, {
    operationId: 'approveMember',
    summary: 'Approve a pending request (head only)',
    method: 'put',
    path: '/household/members/{membershipId}/approval',
    authorize: requireActiveMember,
    params: membershipParamsSchema,
    handle: (dependencies, caller, { params }) =>
      approveMember(dependencies, caller, params.membershipId),
  });

  registerRoute(api, {
    operationId: 'removeMember',
    summary: 'Reject a request or remove a member (head only)',
    method: 'delete',
    path: '/household/members/{membershipId}',
    authorize: requireActiveMember,
    params: membershipParamsSchema,
    handle: (dependencies, caller, { params }) =>
      removeMember(dependencies, caller, params.membershipId),
  });

  registerRoute(api, {
    operationId: 'transferHeadRole',
    summary: 'Make another active member the head (head only)',
    method: 'put',
    path: '/household/members/{membershipId}/head-role',
    authorize: requireActiveMember,
    params: membershipParamsSchema,
    handle: (dependencies, caller, { params }) =>
      transferHeadRole(dependencies, caller, params.membershipId),
  });
}
