import type { ModelClient } from '../src/model/model-client.js';
import type { SplitResponse } from '../src/split/split.dto.js';

const FIXED_RESPONSE: SplitResponse = {
  steps: [
    { title: 'Put what you need in front of you', minutes: 5 },
    { title: 'Write down three small parts of it', minutes: 5 },
    { title: 'Do the easiest part, roughly', minutes: 15 },
    { title: 'Look it over and note what comes next', minutes: 10 },
  ],
};

/** Returns four steps that apply to any task, for development without a model. */
export class FakeModelClient implements ModelClient {
  async createCompletion(): Promise<string> {
    return JSON.stringify(FIXED_RESPONSE);
  }
}
