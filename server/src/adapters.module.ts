import { type DynamicModule, Module } from '@nestjs/common';
import { ConfigModule } from '@nestjs/config';
import { settingsSchema } from './config/settings.js';
import { ModelClient } from './model/model-client.js';
import { OpenAiModelClient } from './model/openai-model-client.js';
import { PostgresRateLimitStore } from './rate-limit/postgres-rate-limit-store.js';
import { RateLimitStore } from './rate-limit/rate-limit-store.js';

/** The production adapters, configured from environment variables only. */
@Module({})
export class AdaptersModule {
  static register(): DynamicModule {
    return {
      module: AdaptersModule,
      global: true,
      imports: [
        ConfigModule.forRoot({
          isGlobal: true,
          ignoreEnvFile: true,
          validationSchema: settingsSchema,
        }),
      ],
      providers: [
        { provide: ModelClient, useClass: OpenAiModelClient },
        { provide: RateLimitStore, useClass: PostgresRateLimitStore },
      ],
      exports: [ModelClient, RateLimitStore],
    };
  }
}
