import { createParamDecorator } from '@nestjs/common';
import type { Response } from 'express';

/** Injects an `AbortSignal` that aborts when the client disconnects or the response ends. */
export const DisconnectSignal = createParamDecorator((_data: unknown, context): AbortSignal => {
  const response = context.switchToHttp().getResponse<Response>();
  const controller = new AbortController();
  response.once('close', () => controller.abort());
  return controller.signal;
});
