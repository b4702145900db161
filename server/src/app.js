import { OpenAPIHono } from '@hono/zod-openapi';
import { secureHeaders } from 'hono/secure-headers';
import { createCors } from './http/cors.js';
import { ApiError, createErrorHandler, createValidationError } from './http/errors.js';
import { createRequestLog } from './http/request-log.js';
import { registerBatchRoute } from './routes/batches.js';
import { registerHealthRoute } from './routes/health.js';
import { registerTutorialRoutes } from './routes/tutorials.js';
import { registerWithdrawRoute } from './routes/withdraw.js';

export function createApp({ config, logger, pool, tutorials }) {
  const app = new OpenAPIHono({
    defaultHook: (result) => {
      if (!result.success) throw createValidationError(result.error);
    },
  });

  app.use(createRequestLog(logger));
  // A cross-origin isolated page, such as the app's preview, needs this policy to embed media.
  app.use(secureHeaders({ crossOriginResourcePolicy: 'cross-origin' }));
  if (config.corsOrigins.length > 0) app.use(createCors(config.corsOrigins));

  registerBatchRoute(app, { config, pool });
  registerWithdrawRoute(app, { config, pool });
  registerTutorialRoutes(app, { config, tutorials });
  registerHealthRoute(app, { pool });

  const handleError = createErrorHandler(logger);
  app.onError(handleError);
  app.notFound((c) => handleError(new ApiError('not_found', 'No such route or file'), c));
  return app;
}

export function createOpenApiDocument(app) {
  app.openAPIRegistry.registerComponent('securitySchemes', 'participantId', {
    type: 'http',
    scheme: 'bearer',
    description: 'The participantId of the request body.',
  });
  return app.getOpenAPI31Document({
    openapi: '3.1.0',
    info: { title: 'Okapi research API', version: '1.0.0' },
  });
}
