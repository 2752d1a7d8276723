import { z } from 'zod/v3';

import type { components } from './api.generated';

// In its own module, so that zod loads with the first split rather than at launch.
export const splitResponseSchema: z.ZodType<components['schemas']['SplitResponse']> = z.object({
  steps: z.array(z.object({ title: z.string(), minutes: z.number() })),
});
