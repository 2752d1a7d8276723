import { type DynamicModule, Logger, Module } from '@nestjs/common';
import { ConfigModule, ConfigService } from '@nestjs/config';
import type { Settings } from '../src/config/settings.js';
import { ModelClient } from '../src/model/model-client.js';
import { OpenAiModelClient } from '../src/model/openai-model-client.js';
import { PostgresRateLimitStore } from '../src/rate-limit/postgres-rate-limit-store.js';
import { RateLimitStore } from '../src/rate-limit/rate-limit-store.js';
import { devSettingsSchema } from './dev-settings.js';
import { FakeModelClient } from './fake-model-client.js';
import { MemoryRateLimitStore } from './memory-rate-limit-store.js';

/** The development adapters, configured from environment variables and an optional `.env` file. */
@Module({})
export class DevAdaptersModule {
  static register(): DynamicModule {
    return {
      module: DevAdaptersModule,
      global: true,
      imports: [ConfigModule.forRoot({ isGlobal: true, validationSchema: devSettingsSchema })],
      providers: [
        { provide: ModelClient, useFactory: createModelClient, inject: [ConfigService] },
        { provide: RateLimitStore, useFactory: createRateLimitStore, inject: [ConfigService] },
      ],
      exports: [ModelClient, RateLimitStore],
    };
  }
}

function createModelClient(config: ConfigService<Settings, true>): ModelClient {
  if (config.get('MODEL_BASE_URL', { infer: true })) {
    return new OpenAiModelClient(config);
  }

  Logger.warn(
    'No model is configured, so a stand-in returns 4 fixed steps. To connect one, set MODEL_BASE_URL and MODEL_NAME (and MODEL_API_KEY if needed) in server/.env.',
    'Server',
  );
  return new FakeModelClient();
}

function createRateLimitStore(config: ConfigService<Settings, true>): RateLimitStore {
  return config.get('DATABASE_URL', { infer: true })
    ? new PostgresRateLimitStore(config)
    : new MemoryRateLimitStore();
}
