import { completeOnboarding } from '@/services/onboarding';
import { useDatabaseMutation } from '@/shared/data/useDatabaseMutation';

export function useCompleteOnboarding() {
  return useDatabaseMutation(completeOnboarding, {
    invalidates: ['profile', 'habits'],
    isSingleUse: true,
  });
}
