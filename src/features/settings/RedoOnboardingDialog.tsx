import { useNavigation } from '@react-navigation/native';

import { Confirmation } from '@/shared/ui/Confirmation';
import { Dialog } from '@/shared/ui/Dialog';

export function RedoOnboardingDialog({ onClose }: { onClose: () => void }) {
  const navigation = useNavigation();
  return (
    <Dialog label="Redo onboarding" onDismiss={onClose}>
      <Confirmation
        title="Redo onboarding?"
        message="Pick your times, habits and reminders again. When you finish, your current habits are archived. Everything else stays."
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
