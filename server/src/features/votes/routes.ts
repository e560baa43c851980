import { registerRoute } from '../../http/registerRoute.ts';
import type { Api } from '../../http/routeDefinition.ts';
import { idempotencyHeadersSchema } from '../../schemas/common.ts';
import {
  requireActiveMember,
  requireComplexMember,
  requireManager,
} from '../access/authorizers.ts';
import { castBallot } from './castBallot.ts';
import {
  ballotInputSchema,
  voteInputSchema,
  votePageSchema,
  voteParamsSchema,
  voteQuerySchema,
  voteSchema,
} from './schemas.ts';
import { createVote, deleteVote, updateVote } from './voteChanges.ts';
import { getVote, listVotes } from './voteQueries.ts';

export function registerVoteRoutes(api: Api): void {
  registerRoute(api, {
    operationId: 'listVotes',
    summary: "List the complex's open or closed votes",
    method: 'get',
    path: '/votes',
    authorize: requireComplexMember,
    query: voteQuerySchema,
    response: votePageSchema,
    handle: (dependencies, viewer, { query }) =>
      listVotes(dependencies, viewer, query),
  });

  registerRoute(api, {
    operationId: 'getVote',
    summary:
      "Get a vote with the household's ballot and, once it has closed, the result",
    method: 'get',
    path: '/votes/{voteId}',
    authorize: requireComplexMember,
    params: voteParamsSchema,
    response: voteSchema,
    handle: (dependencies, viewer, { params }) =>
      getVote(dependencies, viewer, params.voteId),
  });

  registerRoute(api, {
    operationId: 'castBallot',
    summary: "Cast or replace the household's ballot",
    method: 'put',
    path: '/votes/{voteId}/ballot',
    authorize: requireActiveMember,
    params: voteParamsSchema,
    body: ballotInputSchema,
    response: voteSchema,
    handle: (dependencies, member, { params, body }) =>
      castBallot(dependencies, member, params.voteId, body),
  });

  registerRoute(api, {
    operationId: 'createVote',
    summary: 'Open a vote',
    method: 'post',
    path: '/manager/votes',
    authorize: requireManager,
    headers: idempotencyHeadersSchema,
    body: voteInputSchema,
    response: voteSchema,
    handle: (dependencies, manager, { body, headers }) =>
      createVote(dependencies, manager, body, headers['idempotency-key']),
  });

  registerRoute(api, {
    operationId: 'updateVote',
    summary: 'Edit an open vote. Its options are fixed after the first ballot',
    method: 'put',
    path: '/manager/votes/{voteId}',
    authorize: requireManager,
    params: voteParamsSchema,
    body: voteInputSchema,
    response: voteSchema,
    handle: (dependencies, manager, { params, body }) =>
      updateVote(dependencies, manager, params.voteId, body),
  });

  registerRoute(api, {
    operationId: 'deleteVote',
    summary: 'Delete an open vote that has no ballots',
    method: 'delete',
    path: '/manager/votes/{voteId}',
    authorize: requireManager,
    params: voteParamsSchema,
    handle: (dependencies, manager, { params }) =>
      deleteVote(dependencies, manager, params.voteId),
  });
}
