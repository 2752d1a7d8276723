import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { Confirmation } from '@/shared/ui/Confirmation';
import { Dialog } from '@/shared/ui/Dialog';

/**
 * Asks before the screen is left while `hasUnsavedChanges`. The screen renders `discardDialog`,
 * and calls `disableGuard` before it navigates away after a save.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isDisabledRef = useRef(false);
  const closeDialog = () => setBlockedAction(null);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isDisabledRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  const disableGuard = () => {
    isDisabledRef.current = true;
  };
  const discardDialog = blockedAction && (
    <Dialog label="Unsaved changes" onDismiss={closeDialog}>
      <Confirmation
        title="Leave without saving?"
        message="Your changes here will be lost."
        confirmLabel="Discard changes"
        cancelLabel="Keep editing"
        onConfirm={() => {
          closeDialog();
          navigation.dispatch(blockedAction);
        }}
        onCancel={closeDialog}
      />
    </Dialog>
  );
  return { discardDialog, disableGuard };
}
