import type { OpenAPIRegistry } from '@asteasolutions/zod-to-openapi';
import type { Request, Response, Router } from 'express';
import type { z } from 'zod';
import type { ServiceDependencies } from '../dependencies.ts';
import type { BodyFormat } from './bodyFormats.ts';

declare module 'express-serve-static-core' {
  interface Locals {
    dependencies: ServiceDependencies;
  }
}

export interface Api {
  router: Router;
  openApiRegistry: OpenAPIRegistry;
}

/** Identifies the caller, or throws if the caller may not use the route. */
export type Authorizer<Caller> = (
  dependencies: ServiceDependencies,
  request: Request,
  response: Response,
) => Promise<Caller>;

type ObjectSchema<Output> = z.ZodObject & z.ZodType<Output>;

export interface RouteInput<Params, Query, Headers, Body> {
  params: Params;
  query: Query;
  headers: Headers;
  body: Body;
}

export interface RouteDefinition<
  Caller = unknown,
  Params = unknown,
  Query = unknown,
  Headers = unknown,
  Body = unknown,
  Result = unknown,
> {
  operationId: string;
  summary: string;
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** In OpenAPI syntax: `/devices/{deviceId}`. */
  path: string;
  authorize: Authorizer<Caller>;
  /** `[]` documents that the route takes no bearer token. */
  security?: [];
  params?: ObjectSchema<Params>;
  query?: ObjectSchema<Query>;
  headers?: ObjectSchema<Headers>;
  body?: z.ZodType<Body>;
  bodyFormat?: BodyFormat;
  /** Properties that this schema does not declare are removed. Without a schema the status is 204. */
  response?: z.ZodType<Result>;
  responseMediaType?: string;
  handle(
    dependencies: ServiceDependencies,
    caller: Caller,
    input: RouteInput<Params, Query, Headers, Body>,
  ): Promise<NoInfer<Result>> | NoInfer<Result>;
}
