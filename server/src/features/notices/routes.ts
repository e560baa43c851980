import { timeCursorQuerySchema } from '../../db/pagination.ts';
import { registerRoute } from '../../http/registerRoute.ts';
import type { Api } from '../../http/routeDefinition.ts';
import { idempotencyHeadersSchema } from '../../schemas/common.ts';
import { requireComplexMember, requireManager } from '../access/authorizers.ts';
import { createNotice, deleteNotice, updateNotice } from './noticeChanges.ts';
import { getNotice, listNotices, markNoticeRead } from './noticeQueries.ts';
import {
  noticeInputSchema,
  noticePageSchema,
  noticeParamsSchema,
  noticeSchema,
} from './schemas.ts';

export function registerNoticeRoutes(api: Api): void {
  registerRoute(api, {
    operationId: 'listNotices',
    summary: "List the complex's notices, pinned first",
    method: 'get',
    path: '/notices',
    authorize: requireComplexMember,
    query: timeCursorQuerySchema,
    response: noticePageSchema,
    handle: (dependencies, member, { query }) =>
      listNotices(dependencies, member, query.cursor),
  });

  registerRoute(api, {
    operationId: 'getNotice',
    summary: 'Get a notice',
    method: 'get',
    path: '/notices/{noticeId}',
    authorize: requireComplexMember,
    params: noticeParamsSchema,
    response: noticeSchema,
    handle: (dependencies, member, { params }) =>
      getNotice(dependencies, member, params.noticeId),
  });

  registerRoute(api, {
    operationId: 'markNoticeRead',
    summary: 'Mark a notice as read by this user',
    method: 'put',
    path: '/notices/{noticeId}/read',
    authorize: requireComplexMember,
    params: noticeParamsSchema,
    handle: (dependencies, member, { params }) =>
      markNoticeRead(dependencies, member, params.noticeId),
  });

  registerRoute(api, {
    operationId: 'createNotice',
    summary: 'Publish a notice and push it to residents',
    method: 'post',
    path: '/manager/notices',
    authorize: requireManager,
    headers: idempotencyHeadersSchema,
    body: noticeInputSchema,
    response: noticeSchema,
    handle: (dependencies, manager, { body, headers }) =>
      createNotice(dependencies, manager, body, headers['idempotency-key']),
  });

  registerRoute(api, {
    operationId: 'updateNotice',
    summary: 'Edit a notice, without a push',
    method: 'put',
    path: '/manager/notices/{noticeId}',
    authorize: requireManager,
    params: noticeParamsSchema,
    body: noticeInputSchema,
    response: noticeSchema,
    handle: (dependencies, manager, { params, body }) =>
      updateNotice(dependencies, manager, params.noticeId, body),
  });

  registerRoute(api, {
    operationId: 'deleteNotice',
    summary: 'Delete a notice',
    method: 'delete',
    path: '/manager/notices/{noticeId}',
    authorize: requireManager,
    params: noticeParamsSchema,
    handle: (dependencies, manager, { params }) =>
      deleteNotice(dependencies, manager, params.noticeId),
  });
}
