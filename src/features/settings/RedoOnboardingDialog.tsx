import { useNavigation } from '@react-navigation/native';

import { Confirmation } from '@/shared/ui/Confirmation';
import { Dialog } from '@/shared/ui/Dialog';

export function RedoOnboardingDialog({ onClose }: { onClose: () => void }) {
  const navigation = useNavigation();
  return (
    <Dialog label="Redo onboarding" onDismiss={onClose}>
      <Confirmation
        title="Redo onboarding?"
        message={
          'You’ll pick your times, habits and reminders again. Your current habits are archived with their records.\n\n' +
          'Tasks, reflections, coins and your partner stay. Nothing changes until the last page.'
        }
        confirmLabel="Start again"
        confirmVariant="primary"
        cancelLabel="Not now"
        onConfirm={() => {
          onClose();
          navigation.navigate('RedoOnboarding');
        }}
        onCancel={onClose}
      />
    </Dialog>
  );
}
