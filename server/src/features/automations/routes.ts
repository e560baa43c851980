import { z } from 'zod';
import { timeCursorQuerySchema } from '../../db/pagination.ts';
import { registerRoute } from '../../http/registerRoute.ts';
import type { Api } from '../../http/routeDefinition.ts';
import { idempotencyHeadersSchema } from '../../schemas/common.ts';
import { requireHomeControl } from '../access/authorizers.ts';
import {
  createAutomation,
  deleteAutomation,
  setAutomationEnabled,
  updateAutomation,
} from './automationChanges.ts';
import { listRuns, selectAutomations } from './automationQueries.ts';
import { triggerManually } from './manualTrigger.ts';
import {
  automationInputSchema,
  automationParamsSchema,
  automationSchema,
  runPageSchema,
} from './schemas.ts';

export function registerAutomationRoutes(api: Api): void {
  registerRoute(api, {
    operationId: 'listAutomations',
    summary: "List the household's automations",
    method: 'get',
    path: '/automations',
    authorize: requireHomeControl,
    response: z.array(automationSchema),
    handle: (dependencies, member) => selectAutomations(dependencies, member),
  });

  registerRoute(api, {
    operationId: 'createAutomation',
    summary: 'Create an enabled automation',
    method: 'post',
    path: '/automations',
    authorize: requireHomeControl,
    headers: idempotencyHeadersSchema,
    body: automationInputSchema,
    response: automationSchema,
    handle: (dependencies, member, { body, headers }) =>
      createAutomation(dependencies, member, body, headers['idempotency-key']),
  });

  registerRoute(api, {
    operationId: 'updateAutomation',
    summary: "Replace an automation's name, conditions and actions",
    method: 'put',
    path: '/automations/{automationId}',
    authorize: requireHomeControl,
    params: automationParamsSchema,
    body: automationInputSchema,
    response: automationSchema,
    handle: (dependencies, member, { params, body }) =>
      updateAutomation(dependencies, member, params.automationId, body),
  });

  registerRoute(api, {
    operationId: 'setAutomationEnabled',
    summary: 'Enable or disable an automation',
    method: 'put',
    path: '/automations/{automationId}/enabled',
    authorize: requireHomeControl,
    params: automationParamsSchema,
    body: z.object({ enabled: z.boolean() }),
    response: automationSchema,
    handle: (dependencies, member, { params, body }) =>
      setAutomationEnabled(
        dependencies,
        member,
        params.automationId,
        body.enabled,
      ),
  });

  registerRoute(api, {
    operationId: 'deleteAutomation',
    summary: 'Delete an automation and its run history',
    method: 'delete',
    path: '/automations/{automationId}',
    authorize: requireHomeControl,
    params: automationParamsSchema,
    handle: (dependencies, member, { params }) =>
      deleteAutomation(dependencies, member, params.automationId),
  });

  registerRoute(api, {
    operationId: 'runAutomation',
    summary: 'Queue a run now, ignoring the conditions',
    method: 'post',
    path: '/automations/{automationId}/runs',
    authorize: requireHomeControl,
    params: automationParamsSchema,
    headers: idempotencyHeadersSchema,
    response: automationSchema,
    handle: (dependencies, member, { params, headers }) =>
      triggerManually(
        dependencies,
        member,
        params.automationId,
        headers['idempotency-key'],
      ),
  });

  registerRoute(api, {
    operationId: 'listAutomationRuns',
    summary: "List an automation's runs, newest first",
    method: 'get',
    path: '/automations/{automationId}/runs',
    authorize: requireHomeControl,
    params: automationParamsSchema,
    query: timeCursorQuerySchema,
    response: runPageSchema,
    handle: (dependencies, member, { params, query }) =>
      listRuns(dependencies, member, params.automationId, query.cursor),
  });
}
