import { useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';

import type { Database } from '@/db/database';
import { useShowToast } from '@/shared/toast/ToastProvider';

import { invalidateResources, type Resource } from './queryClient';
import { useDatabase } from './useDatabase';

interface MutationOptions {
  invalidates: readonly Resource[];
  /** Ignores calls after the first success, so that a double tap on a closing form acts once. */
  isSingleUse?: boolean;
  failureMessage?: string;
}

/**
 * Returns a function that runs the synchronous `writeData` at `now`, by default the time of the
 * call. When the write throws, it shows a message and returns false, so that the caller keeps its
 * input.
 */
export function useDatabaseMutation<Input = void>(
  writeData: (db: Database, input: Input, now: Date) => void,
  {
    invalidates,
    isSingleUse = false,
    failureMessage = 'That didn’t save. Please try again.',
  }: MutationOptions,
): (input: Input, now?: Date) => boolean {
  const db = useDatabase();
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  const hasSucceededRef = useRef(false);

  return (input, now) => {
    if (isSingleUse && hasSucceededRef.current) return false;
    try {
      writeData(db, input, now ?? new Date());
      hasSucceededRef.current = true;
      invalidateResources(queryClient, invalidates);
      return true;
    } catch (error) {
      console.warn('database write failed', error);
      showToast({ message: failureMessage });
      return false;
    }
  };
}
