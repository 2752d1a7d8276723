import type { HttpStatus } from '@nestjs/common';
import { ApiResponse, type ApiResponseOptions } from '@nestjs/swagger';
import { z } from 'zod';

const errorResponseSchema = z
  .object({
    statusCode: z.number(),
    message: z.union([z.string(), z.array(z.string())]),
    error: z.string().optional(),
  })
  .meta({ id: 'ErrorResponse' });

/** Documents a response whose body is that of Nest's `HttpException`. */
export function ApiErrorResponse(
  status: HttpStatus,
  description: string,
  headers?: ApiResponseOptions['headers'],
): MethodDecorator {
  return ApiResponse({ status, description, headers, standardSchema: errorResponseSchema });
}
