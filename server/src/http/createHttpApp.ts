import express, { type Express, type Response, type Router } from 'express';
import helmet from 'helmet';
import { pinoHttp } from 'pino-http';
import type { ServiceDependencies } from '../dependencies.ts';
import { NotFoundError } from '../errors.ts';
import { createErrorMiddleware } from './errorMiddleware.ts';
import { serializeRequest } from './serializeRequest.ts';

export function createHttpApp(
  dependencies: ServiceDependencies,
  routers: Router[],
): Express {
  const { config, logger } = dependencies;
  const app = express();
  app.locals.dependencies = dependencies;
  app.set('trust proxy', config.trustedProxyCount);
  app.disable('etag');

  app.use(
    pinoHttp({
      logger,
      wrapSerializers: false,
      serializers: {
        req: serializeRequest,
        res: ({ statusCode }: Response) => ({ statusCode }),
      },
    }),
  );
  app.use(helmet());
  app.use((_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });
  app.use(routers);
  app.use(request => {
    throw new NotFoundError('Route', `${request.method} ${request.path}`);
  });
  app.use(createErrorMiddleware(logger));
  return app;
}
