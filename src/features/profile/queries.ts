import type { DailySchedule } from '@/domain/times';
import { getProfile, updateProfile } from '@/repositories/profile';
import { useDatabaseMutation } from '@/shared/data/useDatabaseMutation';
import { useDatabaseQuery } from '@/shared/data/useDatabaseQuery';

export function useIsOnboarded(): boolean {
  return useDatabaseQuery(['profile'], getProfile, (profile) => profile.onboardedAt !== null);
}

export function useDailySchedule(): DailySchedule {
  return useDatabaseQuery(['profile'], getProfile, ({ wakeTime, bedTime }) => ({
    wakeTime,
    bedTime,
  }));
}

export function useNotificationsEnabled(): boolean {
  return useDatabaseQuery(['profile'], getProfile, (profile) => profile.notificationsEnabled);
}

export function useUpdateProfile() {
  return useDatabaseMutation(updateProfile, { invalidates: ['profile'] });
}
