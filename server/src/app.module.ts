import { type DynamicModule, Module, StandardSchemaValidationPipe } from '@nestjs/common';
import { APP_FILTER, APP_PIPE } from '@nestjs/core';
import { MalformedJsonFilter } from './common/malformed-json.filter.js';
import { NotFoundFilter } from './common/not-found.filter.js';
import { HealthModule } from './health/health.module.js';
import { ModelErrorFilter } from './model/model-error.filter.js';
import { RateLimitExceededFilter } from './rate-limit/rate-limit-exceeded.filter.js';
import { SplitModule } from './split/split.module.js';

@Module({
  imports: [SplitModule, HealthModule],
  providers: [
    { provide: APP_PIPE, useClass: StandardSchemaValidationPipe },
    { provide: APP_FILTER, useClass: MalformedJsonFilter },
    { provide: APP_FILTER, useClass: NotFoundFilter },
    { provide: APP_FILTER, useClass: ModelErrorFilter },
    { provide: APP_FILTER, useClass: RateLimitExceededFilter },
  ],
})
export class AppModule {
  /** `adaptersModule` is global, loads the settings and exports `ModelClient` and `RateLimitStore`. */
  static register(adaptersModule: DynamicModule): DynamicModule {
    return { module: AppModule, imports: [adaptersModule] };
  }
}
