import { registerRoute } from '../../http/registerRoute.ts';
import type { Api } from '../../http/routeDefinition.ts';
import { requireFeedWriter, requireManager } from '../access/authorizers.ts';
import { createAbuseReport, reviewContent } from './abuseReports.ts';
import { listReportedContent } from './reportQueue.ts';
import {
  abuseReportInputSchema,
  queueQuerySchema,
  reportedContentPageSchema,
  reviewInputSchema,
} from './schemas.ts';

export function registerModerationRoutes(api: Api): void {
  registerRoute(api, {
    operationId: 'createAbuseReport',
    summary: 'Report a post or comment. Each user counts once',
    method: 'post',
    path: '/abuse-reports',
    authorize: requireFeedWriter,
    body: abuseReportInputSchema,
    handle: (dependencies, reporter, { body }) =>
      createAbuseReport(dependencies, reporter, body),
  });

  registerRoute(api, {
    operationId: 'listReportedContent',
    summary: 'List reported posts and comments, hidden ones first',
    method: 'get',
    path: '/manager/reported-content',
    authorize: requireManager,
    query: queueQuerySchema,
    response: reportedContentPageSchema,
    handle: (dependencies, manager, { query }) =>
      listReportedContent(dependencies, manager, query),
  });

  registerRoute(api, {
    operationId: 'reviewContent',
    summary: 'Restore or hide a reported post or comment',
    method: 'post',
    path: '/manager/content-reviews',
    authorize: requireManager,
    body: reviewInputSchema,
    handle: (dependencies, manager, { body }) =>
      reviewContent(dependencies, manager, body),
  });
}
