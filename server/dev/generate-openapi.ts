import { writeFile } from 'node:fs/promises';
import { NestFactory } from '@nestjs/core';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import { AppModule } from '../src/app.module.js';
import { DevAdaptersModule } from './dev-adapters.module.js';

const OUTPUT_URL = new URL('../openapi.json', import.meta.url);

// Preview mode builds the module graph without instantiating providers.
const app = await NestFactory.create(AppModule.register(DevAdaptersModule.register()), {
  preview: true,
  logger: ['error'],
});
const documentConfig = new DocumentBuilder().setTitle('Waddle API').setVersion('1.0.0').build();
const document = SwaggerModule.createDocument(app, documentConfig);

await writeFile(OUTPUT_URL, `${JSON.stringify(document, null, 2)}\n`);
await app.close();
