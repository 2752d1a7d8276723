import createClient from 'openapi-fetch';
import { z } from 'zod/v3';

import type { TaskSplitter } from '@/ports/TaskSplitter';

import type { components, paths } from './api.generated';

const splitResponseSchema: z.ZodType<components['schemas']['SplitResponse']> = z.object({
  steps: z.array(z.object({ title: z.string(), minutes: z.number() })),
});

export function createHttpTaskSplitter(baseUrl: string): TaskSplitter {
  const client = createClient<paths>({ baseUrl });
  return {
    async splitTask(title, signal) {
      const { data, response } = await client.POST('/split', { body: { title }, signal });
      if (!response.ok) throw new Error(`POST /split returned status ${response.status}`);
      return splitResponseSchema.parse(data).steps;
    },
  };
}
