import { serveStatic } from '@hono/node-server/serve-static';
import { createRoute, z } from '@hono/zod-openapi';
import { createRateLimit } from '../http/rate-limit.js';
import { describeError, describeJson, describeRetryableError } from '../schemas/responses.js';
import { tutorialQuerySchema, tutorialVideoSchema } from '../schemas/tutorial.js';

const MEDIA_PATH = '/media';
const MEDIA_MAX_AGE_SECONDS = 24 * 60 * 60;

const route = createRoute({
  method: 'get',
  path: '/tutorials',
  operationId: 'listTutorials',
  summary: 'List the tutorial videos of one language',
  request: { query: tutorialQuerySchema },
  responses: {
    200: describeJson(z.array(tutorialVideoSchema), 'The videos. Their URLs support Range.'),
    400: describeError('The language is not supported.'),
    503: describeRetryableError('The rate limit is exceeded.'),
  },
});

export function registerTutorialRoutes(app, { config, tutorials }) {
  const rateLimit = createRateLimit(config.tutorialRateLimit, config.trustedProxyCount);

  app.openapi({ ...route, middleware: [rateLimit] }, (c) => {
    const { language } = c.req.valid('query');
    const mediaUrl = (config.publicBaseUrl ?? new URL(c.req.url).origin) + MEDIA_PATH;
    const videos = tutorials
      .filter((tutorial) => tutorial.language === language)
      .map(({ id, title, durationSec, videoFile, thumbnailFile }) => ({
        id,
        title,
        durationSec,
        url: `${mediaUrl}/${videoFile}`,
        thumbnailUrl: `${mediaUrl}/${thumbnailFile}`,
      }));
    return c.json(videos, 200, { 'Cache-Control': 'no-cache' });
  });

  app.get(
    `${MEDIA_PATH}/*`,
    rateLimit,
    serveStatic({
      root: config.mediaDirectory,
      rewriteRequestPath: (path) => path.slice(MEDIA_PATH.length),
      onFound: (_path, c) => {
        c.header('Accept-Ranges', 'bytes');
        c.header('Cache-Control', `public, max-age=${MEDIA_MAX_AGE_SECONDS}`);
      },
    }),
  );
}
