import { type ArgumentsHost, BadRequestException, Catch } from '@nestjs/common';
import { BaseExceptionFilter } from '@nestjs/core';

/** Replaces the body parser's error message, which quotes the request body. */
@Catch(BadRequestException)
export class MalformedJsonFilter extends BaseExceptionFilter {
  override catch(exception: BadRequestException, host: ArgumentsHost): void {
    const sanitizedException =
      exception.cause instanceof SyntaxError
        ? new BadRequestException('Request body is not valid JSON')
        : exception;
    super.catch(sanitizedException, host);
  }
}
