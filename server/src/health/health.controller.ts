import { Controller, Get, HttpStatus } from '@nestjs/common';
import { ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import { ApiErrorResponse } from '../common/api-error-response.decorator.js';
import { RateLimitService } from '../rate-limit/rate-limit.service.js';
import { type HealthResponse, healthResponseSchema } from './health.dto.js';

@Controller('health')
export class HealthController {
  constructor(private readonly rateLimitService: RateLimitService) {}

  @Get()
  @ApiOperation({ summary: 'Check that the server can read its database' })
  @ApiOkResponse({ description: 'The server is ready.', standardSchema: healthResponseSchema })
  @ApiErrorResponse(HttpStatus.SERVICE_UNAVAILABLE, 'The database is unavailable.')
  async checkHealth(): Promise<HealthResponse> {
    await this.rateLimitService.checkStore();
    return { status: 'ok' };
  }
}
