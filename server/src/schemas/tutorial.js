import { z } from '@hono/zod-openapi';

const languageSchema = z.enum(['en', 'de']);

const fileNameSchema = z.string().regex(/^[\w-][\w.-]*(\/[\w-][\w.-]*)*$/);

export const tutorialQuerySchema = z.object({ language: languageSchema.default('en') });

export const tutorialVideoSchema = z
  .object({
    id: z.string(),
    title: z.string(),
    durationSec: z.int().positive(),
    url: z.url(),
    thumbnailUrl: z.url(),
  })
  .openapi('TutorialVideo');

export const tutorialManifestSchema = z.array(
  z.object({
    id: z.string().min(1),
    language: languageSchema,
    title: z.string().min(1),
    durationSec: z.int().positive(),
    videoFile: fileNameSchema,
    thumbnailFile: fileNameSchema,
  }),
);
