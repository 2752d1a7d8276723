import { ConsoleLogger, Logger } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { AdaptersModule } from './adapters.module.js';
import type { Settings } from './config/settings.js';
import { createApp } from './create-app.js';

const app = await createApp(AdaptersModule.register(), {
  logger: new ConsoleLogger({ json: true }),
});
const config = app.get<ConfigService<Settings, true>>(ConfigService);

app.enableShutdownHooks(['SIGTERM', 'SIGINT'], { useProcessExit: true });
await app.listen(config.get('PORT', { infer: true }));
Logger.log(`Listening on ${await app.getUrl()}`, 'Server');
