import { timeCursorQuerySchema } from '../../db/pagination.ts';
import { registerRoute } from '../../http/registerRoute.ts';
import type { Api } from '../../http/routeDefinition.ts';
import { idempotencyHeadersSchema } from '../../schemas/common.ts';
import {
  requireComplexMember,
  requireFeedWriter,
} from '../access/authorizers.ts';
import { createComment, deleteComment, listComments } from './comments.ts';
import {
  commentInputSchema,
  commentPageSchema,
  commentParamsSchema,
  commentSchema,
  postParamsSchema,
} from './schemas.ts';

export function registerCommentRoutes(api: Api): void {
  registerRoute(api, {
    operationId: 'listComments',
    summary: "List a post's comments, oldest first",
    method: 'get',
    path: '/posts/{postId}/comments',
    authorize: requireComplexMember,
    params: postParamsSchema,
    query: timeCursorQuerySchema,
    response: commentPageSchema,
    handle: (dependencies, viewer, { params, query }) =>
      listComments(dependencies, viewer, params.postId, query.cursor),
  });

  registerRoute(api, {
    operationId: 'createComment',
    summary: 'Comment on a post',
    method: 'post',
    path: '/posts/{postId}/comments',
    authorize: requireFeedWriter,
    params: postParamsSchema,
    headers: idempotencyHeadersSchema,
    body: commentInputSchema,
    response: commentSchema,
    handle: (dependencies, author, { params, body, headers }) =>
      createComment(
        dependencies,
        author,
        { ...params, ...body },
        headers['idempotency-key'],
      ),
  });

  registerRoute(api, {
    operationId: 'deleteComment',
    summary: 'Delete a comment (author only)',
    method: 'delete',
    path: '/comments/{commentId}',
    authorize: requireFeedWriter,
    params: commentParamsSchema,
    handle: (dependencies, author, { params }) =>
      deleteComment(dependencies, author, params.commentId),
  });
}
