import { useState } from 'react';

import { playLightHaptic } from '@/shared/haptics';

/**
 * Shows a checkbox's new state one frame before `saveToggle` stores it, since a write waits for the
 * disk. The state returns to `isStoredChecked` afterwards, so a failed write reverts it.
 */
export function useOptimisticCheck(
  isStoredChecked: boolean,
  saveToggle: (tapTimestamp: Date) => void,
  playCheckHaptic = playLightHaptic,
) {
  const [pendingValue, setPendingValue] = useState<boolean | null>(null);

  const toggleCheck = () => {
    if (pendingValue !== null) return;
    const tapTimestamp = new Date();
    setPendingValue(!isStoredChecked);
    runAfterNextFrame(() => {
      if (!isStoredChecked) playCheckHaptic();
      saveToggle(tapTimestamp);
      setPendingValue(null);
    });
  };

  return { isChecked: pendingValue ?? isStoredChecked, toggleCheck };
}

function runAfterNextFrame(callback: () => void): void {
  requestAnimationFrame(() => setTimeout(callback));
}
