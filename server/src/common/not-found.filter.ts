import { type ArgumentsHost, Catch, NotFoundException } from '@nestjs/common';
import { BaseExceptionFilter } from '@nestjs/core';

/** Replaces the router's error message, which quotes the request URL. */
@Catch(NotFoundException)
export class NotFoundFilter extends BaseExceptionFilter {
  override catch(_exception: NotFoundException, host: ArgumentsHost): void {
    super.catch(new NotFoundException(), host);
  }
}
