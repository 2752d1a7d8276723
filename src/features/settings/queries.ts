import { useReportNotifierError } from '@/features/reminders/useReportNotifierError';
import { clearReminders } from '@/services/reminders';
import { deleteAllRows, purgeDeletedContent } from '@/services/reset';
import { RESOURCES } from '@/shared/data/queryClient';
import { useDatabaseMutation } from '@/shared/data/useDatabaseMutation';
import { useAdapters } from '@/shared/hooks/useAdapters';
import { useShowToast } from '@/shared/toast/ToastProvider';

export function useDeleteAllData(): () => void {
  const { notifier } = useAdapters();
  const showToast = useShowToast();
  const reportError = useReportNotifierError();
  const deleteRows = useDatabaseMutation(deleteAllRows, { invalidates: RESOURCES, once: true });
  // A separate write, since VACUUM cannot run in the transaction.
  const purgeContent = useDatabaseMutation(purgeDeletedContent, { invalidates: [] });

  return () => {
    if (!deleteRows()) return;
    showToast(null);
    purgeContent();
    clearReminders(notifier).catch(reportError);
  };
}
