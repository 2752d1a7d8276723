import { useRef } from 'react';

import { useDraftTextField } from '@/shared/hooks/useDraftTextField';
import { IconButton } from '@/shared/ui/IconButton';
import { TextField } from '@/shared/ui/TextField';

import { TASK_TITLE_FIELD } from '../fieldOptions';
import { useCreateTask } from '../taskQueries';

export function NewTaskField() {
  const titleField = useDraftTextField('newTask', TASK_TITLE_FIELD);
  const createTask = useCreateTask();
  const savedFieldRef = useRef<typeof titleField>(null);

  const handleSave = () => {
    // `titleField` is a new object after each change, so this ignores only a double tap.
    if (savedFieldRef.current === titleField) return;
    const title = titleField.validateText();
    if (title === null || !createTask(title)) return;
    savedFieldRef.current = titleField;
    titleField.setText('');
  };

  return (
    <TextField
      label="Add a task"
      placeholder="Add a task"
      icon="plus"
      field={titleField}
      onSubmit={handleSave}
      trailing={
        titleField.text !== '' && (
          <IconButton
            icon="arrow-up"
            label="Save task"
            color="onPrimary"
            backgroundColor="primary"
            onPress={handleSave}
          />
        )
      }
    />
  );
}
