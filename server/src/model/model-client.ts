export interface CompletionRequest {
  systemMessage: string;
  userMessage: string;
  /** The JSON Schema that the completion must match. */
  outputFormat: { name: string; schema: Record<string, unknown> };
  maxOutputTokens: number;
}

/** A language model. Declared as an abstract class so that it is also the injection token. */
export abstract class ModelClient {
  /**
   * Resolves to the text of the completion. Aborting `signal` cancels the request.
   *
   * @throws {ModelTimeoutError} If the response is not complete within the timeout.
   * @throws {ModelError} If the request fails, or the completion is refused, truncated or empty.
   */
  abstract createCompletion(request: CompletionRequest, signal: AbortSignal): Promise<string>;
}
