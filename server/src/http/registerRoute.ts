import type { RouteConfig } from '@asteasolutions/zod-to-openapi';
import { errorBodySchema } from '../errors.ts';
import { parseInput } from '../schemas/parseInput.ts';
import { jsonBodyFormat } from './bodyFormats.ts';
import type { Api, RouteDefinition, RouteInput } from './routeDefinition.ts';

function describeRoute(route: RouteDefinition): RouteConfig {
  const {
    operationId,
    summary,
    method,
    path,
    security,
    params,
    query,
    headers,
    body,
    response,
  } = route;
  const {
    bodyFormat = jsonBodyFormat,
    responseMediaType = 'application/json',
  } = route;
  const successResponse: RouteConfig['responses'] = response
    ? {
        200: {
          description: 'Success',
          content: { [responseMediaType]: { schema: response } },
        },
      }
    : { 204: { description: 'Success' } };
  return {
    operationId,
    summary,
    method,
    path,
    security,
    request: {
      params,
      query,
      headers,
      body: body && {
        required: true,
        content: { [bodyFormat.mediaType]: { schema: body } },
      },
    },
    responses: {
      ...successResponse,
      default: {
        description: 'Error',
        content: { 'application/json': { schema: errorBodySchema } },
      },
    },
  };
}

/** Adds a route to Express and to the OpenAPI registry, from the same schemas. */
export function registerRoute<
  Caller,
  Params,
  Query,
  Headers,
  Body,
  Result = void,
>(
  api: Api,
  route: RouteDefinition<Caller, Params, Query, Headers, Body, Result>,
): void {
  api.openApiRegistry.registerPath(describeRoute(route));

  const {
    bodyFormat = jsonBodyFormat,
    responseMediaType = 'application/json',
  } = route;
  const expressPath = route.path.replace(/\{(\w+)\}/g, ':$1');
  api.router[route.method](expressPath, async (request, response) => {
    const { dependencies } = request.app.locals;
    const caller = await route.authorize(dependencies, request, response);
    const input = {
      params: route.params && parseInput(route.params, request.params),
      query: route.query && parseInput(route.query, request.query),
      headers: route.headers && parseInput(route.headers, request.headers),
      body:
        route.body &&
        parseInput(route.body, await bodyFormat.readBody(request, response)),
    } as RouteInput<Params, Query, Headers, Body>;
    const result = await route.handle(dependencies, caller, input);
    if (route.response) {
      response.type(responseMediaType).send(route.response.parse(result));
    } else {
      response.status(204).end();
    }
  });
}
