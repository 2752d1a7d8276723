import { HttpException, HttpStatus } from '@nestjs/common';

export class RateLimitExceededException extends HttpException {
  constructor(readonly retryAfterSeconds: number) {
    super('The request limit is exceeded', HttpStatus.TOO_MANY_REQUESTS);
  }
}
