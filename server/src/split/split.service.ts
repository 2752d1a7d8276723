import { Injectable } from '@nestjs/common';
import { ModelClient } from '../model/model-client.js';
import { ModelError } from '../model/model.error.js';
import { RateLimitService } from '../rate-limit/rate-limit.service.js';
import { type SplitResponse, splitResponseSchema } from './split.dto.js';
import { buildSplitPrompt } from './split.prompt.js';

@Injectable()
export class SplitService {
  constructor(
    private readonly modelClient: ModelClient,
    private readonly rateLimitService: RateLimitService,
  ) {}

  async splitTask(
    title: string,
    clientAddress: string,
    signal: AbortSignal,
  ): Promise<SplitResponse> {
    // Not in a guard: guards run before validation, so invalid bodies would consume the quota.
    await this.rateLimitService.consumeQuota(clientAddress);
    const completion = await this.modelClient.createCompletion(buildSplitPrompt(title), signal);
    return parseCompletion(completion);
  }
}

function parseCompletion(completion: string): SplitResponse {
  try {
    return splitResponseSchema.parse(JSON.parse(completion));
  } catch {
    throw new ModelError('Completion is not JSON that matches SplitResponse');
  }
}
