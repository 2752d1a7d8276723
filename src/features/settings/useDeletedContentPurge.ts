import { useEffect, useEffectEvent } from 'react';

import { useIsOnboarded } from '@/features/profile/queries';
import { purgeDeletedContent } from '@/services/reset';
import { useDatabaseMutation } from '@/shared/data/useDatabaseMutation';

/**
 * Purges the database file after all data is deleted, and on each launch until onboarding is
 * complete, which repeats a purge that failed or was interrupted.
 */
export function useDeletedContentPurge(): void {
  const isOnboarded = useIsOnboarded();
  const purgeContent = useDatabaseMutation(purgeDeletedContent, {
    invalidates: [],
    failureMessage: 'Waddle couldn’t tidy its storage. Free up some space, then reopen it.',
  });
  const handleFreshInstall = useEffectEvent(purgeContent);

  useEffect(() => {
    if (!isOnboarded) handleFreshInstall();
  }, [isOnboarded]);
}
