import { useQuery } from '@tanstack/react-query';
import { useId } from 'react';

import { proposeSteps } from '@/services/split';
import { useAdapters } from '@/shared/hooks/useAdapters';

/** Requests steps for `title` once per mount. Unmounting aborts the request. */
export function useSplitProposal(title: string) {
  const { taskSplitter } = useAdapters();
  const mountId = useId();
  return useQuery({
    queryKey: ['split', mountId],
    queryFn: ({ signal }) => proposeSteps(taskSplitter, title, signal),
    gcTime: 0,
  });
}
