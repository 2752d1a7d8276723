import { type ArgumentsHost, Catch } from '@nestjs/common';
import { BaseExceptionFilter } from '@nestjs/core';
import type { Response } from 'express';
import { RateLimitExceededException } from './rate-limit-exceeded.exception.js';

/** Adds `Retry-After` to a 429 response. */
@Catch(RateLimitExceededException)
export class RateLimitExceededFilter extends BaseExceptionFilter {
  override catch(exception: RateLimitExceededException, host: ArgumentsHost): void {
    const response = host.switchToHttp().getResponse<Response>();
    response.setHeader('Retry-After', exception.retryAfterSeconds);
    super.catch(exception, host);
  }
}
