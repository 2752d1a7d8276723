import { useState } from 'react';

import type { Habit } from '@/repositories/habits';
import { Confirmation } from '@/shared/ui/Confirmation';
import { Dialog } from '@/shared/ui/Dialog';
import { ListRow } from '@/shared/ui/ListRow';

import { useDeleteHabit } from '../queries';

export function DeleteHabitRow({ habit, onDeleted }: { habit: Habit; onDeleted: () => void }) {
  const deleteHabit = useDeleteHabit();
  const [isConfirming, setIsConfirming] = useState(false);
  const closeDialog = () => setIsConfirming(false);

  const handleConfirm = () => {
    closeDialog();
    if (deleteHabit(habit.id)) onDeleted();
  };

  return (
    <>
      <ListRow
        icon="trash-2"
        title="Delete habit"
        isDestructive
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog label="Delete habit" onDismiss={closeDialog}>
          <Confirmation
            title="Delete this habit?"
            message={`“${habit.name}” and its record will be gone. The coins you earned stay.`}
            confirmLabel="Delete it"
            cancelLabel="Keep it"
            onConfirm={handleConfirm}
            onCancel={closeDialog}
          />
        </Dialog>
      )}
    </>
  );
}
