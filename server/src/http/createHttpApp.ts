import express, {
  type Express,
  type Request,
  type Response,
  type Router,
} from 'express';
import helmet from 'helmet';
import { pinoHttp } from 'pino-http';
import type { ServiceDependencies } from '../dependencies.ts';
import { NotFoundError } from '../errors.ts';
import { createErrorMiddleware } from './errorMiddleware.ts';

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
      // Headers carry session tokens and query strings carry image signatures, so neither is logged.
      serializers: {
        req: ({ method, path }: Request) => ({ method, path }),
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
