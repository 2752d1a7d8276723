import { useReportNotifierError } from '@/features/reminders/useReportNotifierError';
import { clearReminders } from '@/services/reminders';
import { deleteAllRows } from '@/services/reset';
import { RESOURCES } from '@/shared/data/queryClient';
import { useDatabaseMutation } from '@/shared/data/useDatabaseMutation';
import { useAdapters } from '@/shared/hooks/useAdapters';
import { useShowToast } from '@/shared/toast/ToastProvider';

export function useDeleteAllData(): () => void {
  const { notifier } = useAdapters();
  const showToast = useShowToast();
  const reportError = useReportNotifierError();
  const deleteRows = useDatabaseMutation(deleteAllRows, {
    invalidates: RESOURCES,
    isSingleUse: true,
  });

  return () => {
    if (!deleteRows()) return;
    showToast(null);
    clearReminders(notifier).catch(reportError);
  };
}
