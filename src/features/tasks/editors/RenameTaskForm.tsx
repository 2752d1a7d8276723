import type { Task } from '@/repositories/tasks';
import { useDraftTextField } from '@/shared/hooks/useDraftTextField';
import { useCloseScreen } from '@/shared/navigation/useCloseScreen';
import { Button } from '@/shared/ui/Button';
import { Sheet } from '@/shared/ui/Sheet';
import { SheetTitle } from '@/shared/ui/SheetTitle';
import { TextField } from '@/shared/ui/TextField';

import { TASK_TITLE_FIELD } from '../fieldOptions';
import { useRenameTask } from '../taskQueries';
import { RestoredDraftNote } from './RestoredDraftNote';

export function RenameTaskForm({ task }: { task: Task }) {
  const closeSheet = useCloseScreen();
  const titleField = useDraftTextField(`task:${task.id}`, {
    ...TASK_TITLE_FIELD,
    initialText: task.title,
  });
  const renameTask = useRenameTask();

  const handleSave = () => {
    const title = titleField.validateText();
    if (title !== null && renameTask({ id: task.id, title })) closeSheet();
  };

  return (
    <Sheet>
      <SheetTitle title="Edit title" onClose={closeSheet} />
      <TextField label="Task title" field={titleField} autoFocus onSubmit={handleSave} />
      <RestoredDraftNote field={titleField} storedText={task.title} />
      <Button label="Save" onPress={handleSave} />
    </Sheet>
  );
}
