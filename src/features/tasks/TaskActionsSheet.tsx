import { useState } from 'react';

import { playSuccessHaptic } from '@/shared/haptics';
import { useToday } from '@/shared/hooks/useClock';
import type { RootScreenProps } from '@/shared/navigation/routes';
import { useCloseScreen } from '@/shared/navigation/useCloseScreen';
import { Confirmation } from '@/shared/ui/Confirmation';
import { DividedList } from '@/shared/ui/DividedList';
import { ListRow } from '@/shared/ui/ListRow';
import { Sheet } from '@/shared/ui/Sheet';
import { SheetTitle } from '@/shared/ui/SheetTitle';

import { RenameTaskForm } from './editors/RenameTaskForm';
import {
  useCompleteTask,
  useDeleteTask,
  useReopenTask,
  useSetMainTask,
  useTaskSnapshot,
} from './taskQueries';

export function TaskActionsSheet({ navigation, route }: RootScreenProps<'TaskActions'>) {
  const task = useTaskSnapshot(route.params.taskId);
  const today = useToday();
  const closeSheet = useCloseScreen();
  const setMainTask = useSetMainTask();
  const completeTask = useCompleteTask();
  const reopenTask = useReopenTask();
  const deleteTask = useDeleteTask();
  const [mode, setMode] = useState<'menu' | 'rename' | 'delete'>('menu');
  const isOpen = task.status === 'open';

  const handleSetMain = () => {
    if (setMainTask(task.id)) navigation.popTo('Tabs', { screen: 'Home' });
  };
  const handleComplete = () => {
    if (!completeTask(task.id)) return;
    playSuccessHaptic();
    closeSheet();
  };
  const handleReopen = () => {
    if (reopenTask(task.id)) closeSheet();
  };
  const handleDelete = () => {
    const isAboveDetail = navigation.getState().routes.at(-2)?.name === 'TaskDetail';
    if (deleteTask(task.id)) navigation.pop(isAboveDetail ? 2 : 1);
  };

  if (mode === 'rename') return <RenameTaskForm task={task} />;
  if (mode === 'delete') {
    return (
      <Sheet>
        <Confirmation
          title="Delete this task?"
          message={`“${task.title}” and its steps will be gone. The coins you earned stay.`}
          confirmLabel="Delete it"
          cancelLabel="Keep it"
          onConfirm={handleDelete}
          onCancel={closeSheet}
        />
      </Sheet>
    );
  }

  return (
    <Sheet>
      <SheetTitle title={task.title} onClose={closeSheet} />
      <DividedList>
        {isOpen && task.mainForDate !== today && (
          <ListRow icon="sun" title="Do today" onPress={handleSetMain} />
        )}
        {isOpen ? (
          <ListRow icon="check-circle" title="Mark as done" onPress={handleComplete} />
        ) : (
          <ListRow icon="rotate-ccw" title="Reopen" onPress={handleReopen} />
        )}
        <ListRow icon="edit-2" title="Edit title" onPress={() => setMode('rename')} />
        <ListRow icon="trash-2" title="Delete" isDestructive onPress={() => setMode('delete')} />
      </DividedList>
    </Sheet>
  );
}
