import {
  type ArgumentsHost,
  BadGatewayException,
  Catch,
  GatewayTimeoutException,
  Logger,
} from '@nestjs/common';
import { BaseExceptionFilter } from '@nestjs/core';
import type { Response } from 'express';
import { ModelError, ModelTimeoutError } from './model.error.js';

/** Logs a `ModelError` and responds with 502, or with 504 after a timeout. */
@Catch(ModelError)
export class ModelErrorFilter extends BaseExceptionFilter {
  private readonly logger = new Logger(ModelErrorFilter.name);

  override catch(error: ModelError, host: ArgumentsHost): void {
    // A client disconnect aborts the model request, which is not a model failure.
    if (host.switchToHttp().getResponse<Response>().destroyed) {
      return;
    }

    this.logger.error(error.message);
    const exception =
      error instanceof ModelTimeoutError
        ? new GatewayTimeoutException('The model request timed out')
        : new BadGatewayException('The model returned no usable output');
    super.catch(exception, host);
  }
}
