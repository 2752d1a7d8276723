import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useAdapters } from '@/shared/hooks/useAdapters';

import { useReportNotifierError } from './useReportNotifierError';

const queryKey = ['notificationPermission'];

export function useNotificationPermission() {
  const { notifier } = useAdapters();
  const queryClient = useQueryClient();
  const reportError = useReportNotifierError();
  const { data, refetch } = useQuery({
    queryKey,
    queryFn: () => notifier.getPermission(),
    staleTime: 0,
  });

  return {
    isBlocked: data === 'blocked',
    /** Reads the permission again, and resolves to whether it is granted. */
    recheckPermission: async () => (await refetch()).data === 'granted',
    /** Shows the system's prompt if it allows one, and resolves to whether permission is granted. */
    requestPermission: async () => {
      const permission = await notifier.requestPermission().catch(reportError);
      queryClient.setQueryData(queryKey, permission);
      return permission === 'granted';
    },
  };
}
