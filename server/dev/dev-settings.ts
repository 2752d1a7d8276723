import { defineSetting, settingsSchema } from '../src/config/settings.js';

const { MODEL_BASE_URL, MODEL_NAME, DATABASE_URL, CLIENT_HASH_SECRET } = settingsSchema.shape;

/** The model and the database are optional, but a partial model configuration is an error. */
export const devSettingsSchema = settingsSchema
  .extend({
    MODEL_BASE_URL: defineSetting(MODEL_BASE_URL.optional()),
    MODEL_NAME: defineSetting(MODEL_NAME.optional()),
    DATABASE_URL: defineSetting(DATABASE_URL.optional()),
    CLIENT_HASH_SECRET: defineSetting(
      CLIENT_HASH_SECRET.default('client-hash-secret-for-development'),
    ),
  })
  .refine((settings) => settings.MODEL_BASE_URL || !settings.MODEL_NAME, {
    path: ['MODEL_BASE_URL'],
    error: 'is required when MODEL_NAME is set',
  })
  .refine((settings) => settings.MODEL_NAME || !settings.MODEL_BASE_URL, {
    path: ['MODEL_NAME'],
    error: 'is required when MODEL_BASE_URL is set',
  });
