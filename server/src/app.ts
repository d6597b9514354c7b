import express, { type Express } from 'express';
import helmet from 'helmet';
import { createAlarmContext, type ServerContext } from './context.js';
import { createErrorHandler } from './http/errorHandler.js';
import { ProblemError } from './http/problem.js';
import { mountRoutes } from './http/route.js';
import { createPasswordPageRouter } from './modules/auth/passwordPage.routes.js';
import { createIngestRoutes } from './modules/ingest/ingest.routes.js';
import { createRoutes } from './routes.js';

export function createApp(context: ServerContext): Express {
  const app = express();
  app.set('etag', false);
  app.set('trust proxy', context.config.TRUST_PROXY);
  app.disable('x-powered-by');
  // Ingest precedes helmet: it gets the most requests, and a sensor has no use for browser headers.
  mountRoutes(app, context, createIngestRoutes(createAlarmContext(context)));
  app.use(helmet());
  mountRoutes(app, context, createRoutes(context));
  app.use(createPasswordPageRouter(context));
  app.use(request => {
    throw new ProblemError('not_found', `No route matches ${request.method} ${request.path}.`);
  });
  app.use(createErrorHandler(context.logger));
  return app;
}
