import { Logger } from '@nestjs/common';
import type { NextFunction, Request, Response } from 'express';

const logger = new Logger('Request');

/** Logs one entry per request. It names the matched route, because the URL is the client's text. */
export function logRequest(request: Request, response: Response, next: NextFunction): void {
  const startTime = performance.now();

  response.once('close', () => {
    const fields = {
      method: request.method,
      route: request.route?.path,
      durationMs: Math.round(performance.now() - startTime),
    };
    if (response.writableFinished) {
      logger.log('Request completed', { ...fields, statusCode: response.statusCode });
    } else {
      logger.log('Client disconnected', fields);
    }
  });
  next();
}
