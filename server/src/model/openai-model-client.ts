import { Injectable } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import OpenAI, { APIConnectionTimeoutError, APIError } from 'openai';
import type { Settings } from '../config/settings.js';
import type { CompletionRequest, ModelClient } from './model-client.js';
import { ModelError, ModelTimeoutError } from './model.error.js';

/** Below the app's 20 s timeout, so that the app receives a response first. */
const MODEL_TIMEOUT_MS = 18_000;

/** Calls any server that implements the OpenAI chat-completions protocol. */
@Injectable()
export class OpenAiModelClient implements ModelClient {
  private readonly client: OpenAI;
  private readonly modelName: string;
  private readonly maxTokensField: Settings['MODEL_MAX_TOKENS_FIELD'];

  constructor(config: ConfigService<Settings, true>) {
    const apiKey = config.get('MODEL_API_KEY', { infer: true });

    this.modelName = config.get('MODEL_NAME', { infer: true });
    this.maxTokensField = config.get('MODEL_MAX_TOKENS_FIELD', { infer: true });
    this.client = new OpenAI({
      baseURL: config.get('MODEL_BASE_URL', { infer: true }),
      // The SDK requires an apiKey. For a keyless server, the null header keeps it from being sent.
      apiKey: apiKey ?? 'unused',
      defaultHeaders: apiKey ? {} : { Authorization: null },
      // The SDK reads these from OPENAI_* variables unless they are explicit.
      adminAPIKey: null,
      organization: null,
      project: null,
      logLevel: 'off',

      maxRetries: 0,
      timeout: MODEL_TIMEOUT_MS,
    });
  }

  async createCompletion(request: CompletionRequest, signal: AbortSignal): Promise<string> {
    const choice = await this.requestFirstChoice(request, signal);

    if (choice?.finish_reason === 'length') {
      throw new ModelError(`Completion was truncated (maxOutputTokens ${request.maxOutputTokens})`);
    }
    if (choice?.message?.refusal) {
      throw new ModelError('Completion is a refusal');
    }
    if (!choice?.message?.content) {
      throw new ModelError('Completion has no content');
    }
    return choice.message.content;
  }

  private async requestFirstChoice(
    request: CompletionRequest,
    signal: AbortSignal,
  ): Promise<Partial<OpenAI.ChatCompletion.Choice> | undefined> {
    try {
      const completion = await this.client.chat.completions.create(
        {
          model: this.modelName,
          messages: [
            { role: 'system', content: request.systemMessage },
            { role: 'user', content: request.userMessage },
          ],
          response_format: {
            type: 'json_schema',
            json_schema: { ...request.outputFormat, strict: true },
          },
          [this.maxTokensField]: request.maxOutputTokens,
        },
        { signal },
      );
      return completion.choices[0];
    } catch (error) {
      if (error instanceof APIConnectionTimeoutError) {
        throw new ModelTimeoutError(`Model request timed out (timeout ${MODEL_TIMEOUT_MS} ms)`);
      }
      throw new ModelError(`Model request failed: ${describeError(error)}`);
    }
  }
}

/** Returns only the class and HTTP status of `error`: its message can quote the request. */
function describeError(error: unknown): string {
  const className = error instanceof Error ? error.constructor.name : typeof error;
  return error instanceof APIError && error.status
    ? `${className} (status ${error.status})`
    : className;
}
