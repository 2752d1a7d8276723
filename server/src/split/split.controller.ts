import { Body, Controller, HttpCode, HttpStatus, Ip, Post } from '@nestjs/common';
import { ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import { ApiErrorResponse } from '../common/api-error-response.decorator.js';
import { DisconnectSignal } from '../common/disconnect-signal.decorator.js';
import {
  type SplitRequest,
  splitRequestSchema,
  type SplitResponse,
  splitResponseSchema,
} from './split.dto.js';
import { SplitService } from './split.service.js';

@Controller('split')
export class SplitController {
  constructor(private readonly splitService: SplitService) {}

  @Post()
  @HttpCode(HttpStatus.OK)
  @ApiOperation({ summary: 'Split a task into steps of 5 to 15 minutes' })
  @ApiOkResponse({
    description: 'The proposed steps, in order.',
    standardSchema: splitResponseSchema,
  })
  @ApiErrorResponse(HttpStatus.BAD_REQUEST, 'The request body is invalid.')
  @ApiErrorResponse(HttpStatus.PAYLOAD_TOO_LARGE, 'The request body is over 16 KB.')
  @ApiErrorResponse(HttpStatus.UNSUPPORTED_MEDIA_TYPE, 'The charset or encoding is unsupported.')
  @ApiErrorResponse(HttpStatus.TOO_MANY_REQUESTS, 'The client or global limit is exceeded.', {
    'Retry-After': {
      description: 'Seconds until both limits allow a request.',
      schema: { type: 'integer' },
    },
  })
  @ApiErrorResponse(HttpStatus.BAD_GATEWAY, 'The model returned no usable output.')
  @ApiErrorResponse(HttpStatus.SERVICE_UNAVAILABLE, 'The database is unavailable.')
  @ApiErrorResponse(HttpStatus.GATEWAY_TIMEOUT, 'The model did not respond within 18 seconds.')
  splitTask(
    @Body({ schema: splitRequestSchema }) body: SplitRequest,
    @Ip() clientAddress: string,
    @DisconnectSignal() signal: AbortSignal,
  ): Promise<SplitResponse> {
    return this.splitService.splitTask(body.title, clientAddress, signal);
  }
}
