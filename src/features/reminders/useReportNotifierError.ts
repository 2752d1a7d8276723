import { useShowToast } from '@/shared/toast/ToastProvider';

/** Returns the rejection handler for calls to the `Notifier`. */
export function useReportNotifierError(): (error: unknown) => void {
  const showToast = useShowToast();
  return (error) => {
    console.warn('notifier call failed', error);
    showToast({ message: 'Reminders couldn’t be updated just now.' });
  };
}
