import { fileURLToPath } from 'node:url';
import dotenv from 'dotenv';
import { z } from 'zod';

const resolvePackagePath = (path) => fileURLToPath(new URL(`../${path}`, import.meta.url));

const positiveInteger = z.coerce.number().int().positive();

const originList = z
  .string()
  .transform((list) => list.split(',').map((origin) => origin.trim()))
  .pipe(
    z.array(
      z
        .string()
        .regex(/^https?:\/\/[a-z0-9.-]+(:(\d+|\*))?$/, 'must be scheme://host, with :port or :*'),
    ),
  );

const environmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// URL' }),
  DATABASE_POOL_SIZE: positiveInteger.default(10),
  HOST: z.string().optional(),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  PUBLIC_BASE_URL: z.url({ protocol: /^https?$/, error: 'must be an HTTP(S) URL' }).optional(),
  CORS_ORIGINS: originList.default([]),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  BATCH_RATE_LIMIT: positiveInteger.default(600),
  WITHDRAW_RATE_LIMIT: positiveInteger.default(60),
  TUTORIAL_RATE_LIMIT: positiveInteger.default(600),
  MEDIA_DIRECTORY: z.string().default(resolvePackagePath('media')),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

/** Validates environment variables. An empty variable counts as unset. */
export function parseConfig(environment) {
  const definedEntries = Object.entries(environment).filter(([, value]) => value !== '');
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(definedEntries));
  if (error) {
    // Values are omitted because DATABASE_URL contains a password.
    const problems = error.issues.map((issue) => `${issue.path[0]}: ${issue.message}`);
    throw new Error(`Invalid configuration. ${problems.join('; ')}`);
  }
  return {
    databaseUrl: data.DATABASE_URL,
    databasePoolSize: data.DATABASE_POOL_SIZE,
    host: data.HOST,
    port: data.PORT,
    publicBaseUrl: data.PUBLIC_BASE_URL?.replace(/\/+$/, ''),
    corsOrigins: data.CORS_ORIGINS,
    trustedProxyCount: data.TRUSTED_PROXY_COUNT,
    batchRateLimit: data.BATCH_RATE_LIMIT,
    withdrawRateLimit: data.WITHDRAW_RATE_LIMIT,
    tutorialRateLimit: data.TUTORIAL_RATE_LIMIT,
    mediaDirectory: data.MEDIA_DIRECTORY,
    logLevel: data.LOG_LEVEL,
  };
}

function loadConfigFiles(fileNames) {
  const environment = { ...process.env };
  dotenv.config({ path: fileNames.map(resolvePackagePath), processEnv: environment, quiet: true });
  return parseConfig(environment);
}

/** Reads the environment, then .env. */
export const loadConfig = () => loadConfigFiles(['.env']);

/** Reads the environment, then .env, then the development defaults in .env.example. */
export const loadDevelopmentConfig = () => loadConfigFiles(['.env', '.env.example']);
