import { z } from 'zod';

/** Wraps `schema` so that an empty variable (`NAME=`) is parsed as an unset one. */
export function defineSetting<Schema extends z.ZodType>(schema: Schema) {
  return z.preprocess((value) => (value === '' ? undefined : value), schema);
}

const requiredStringSchema = z.string('is required');
const limitSchema = z.coerce.number().int().min(1);

export const settingsSchema = z.object({
  PORT: defineSetting(z.coerce.number().int().min(0).max(65_535).default(3000)),
  MODEL_BASE_URL: defineSetting(
    requiredStringSchema.pipe(z.url({ protocol: /^https?$/, error: 'must be an http(s) URL' })),
  ),
  MODEL_NAME: defineSetting(requiredStringSchema),
  MODEL_API_KEY: defineSetting(z.string().optional()),
  // Model servers disagree on the name of the request field that limits output tokens.
  MODEL_MAX_TOKENS_FIELD: defineSetting(
    z.enum(['max_tokens', 'max_completion_tokens']).default('max_tokens'),
  ),
  DATABASE_URL: defineSetting(
    requiredStringSchema.pipe(
      z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// URL' }),
    ),
  ),
  CLIENT_HASH_SECRET: defineSetting(
    requiredStringSchema.min(32, 'must have at least 32 characters'),
  ),
  CLIENT_HOURLY_LIMIT: defineSetting(limitSchema.default(30)),
  GLOBAL_DAILY_LIMIT: defineSetting(limitSchema.default(5000)),
  TRUSTED_PROXY_HOP_COUNT: defineSetting(z.coerce.number().int().min(0).default(0)),
});

export type Settings = z.infer<typeof settingsSchema>;
