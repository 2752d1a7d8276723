import createClient from 'openapi-fetch';

import type { TaskSplitter } from '@/ports/TaskSplitter';

import type { paths } from './api.generated';
import { splitResponseSchema } from './splitResponseSchema';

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
