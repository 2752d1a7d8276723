import { Logger } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import type { Settings } from '../src/config/settings.js';
import { createApp } from '../src/create-app.js';
import { DevAdaptersModule } from './dev-adapters.module.js';

// The browser preview is served from another origin. Phones need no CORS.
const app = await createApp(DevAdaptersModule.register(), { cors: true });
const config = app.get<ConfigService<Settings, true>>(ConfigService);

await app.listen(config.get('PORT', { infer: true }));
Logger.log(`Listening on ${await app.getUrl()}`, 'Server');
