import type { DynamicModule, NestApplicationOptions } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { AppModule } from './app.module.js';
import { logRequest } from './common/request-log.middleware.js';
import type { Settings } from './config/settings.js';

/** Creates the application with the HTTP configuration that every entry point shares. */
export async function createApp(
  adaptersModule: DynamicModule,
  options: NestApplicationOptions,
): Promise<NestExpressApplication> {
  const app = await NestFactory.create<NestExpressApplication>(AppModule.register(adaptersModule), {
    ...options,
    // The default parsers also accept HTML forms, which any website can submit without CORS.
    bodyParser: false,
  });
  const config = app.get<ConfigService<Settings, true>>(ConfigService);

  app.set('trust proxy', config.get('TRUSTED_PROXY_HOP_COUNT', { infer: true }));
  app.useSecurityHeaders();
  app.use(logRequest);
  app.useBodyParser('json', { limit: '16kb', inflate: false });
  return app;
}
