import { StyleSheet, View } from 'react-native';

import type { LocalDate } from '@/domain/dates';
import { TASK_TITLE_FIELD } from '@/features/tasks/fieldOptions';
import {
  useCreateMainTask,
  useHasTasks,
  useUnfinishedMainTask,
} from '@/features/tasks/taskQueries';
import { useDraftTextField } from '@/shared/hooks/useDraftTextField';
import { IconButton } from '@/shared/ui/IconButton';
import { IllustratedMessage } from '@/shared/ui/IllustratedMessage';
import { TextField } from '@/shared/ui/TextField';

import { CardHeader } from './CardHeader';
import { ContinueOffer } from './ContinueOffer';

/** The card's content while today has no main task. */
export function MainTaskPrompt({ today }: { today: LocalDate }) {
  const unfinishedTask = useUnfinishedMainTask(today);
  const hasTasks = useHasTasks();
  const titleField = useDraftTextField('mainTask', TASK_TITLE_FIELD);
  const createMainTask = useCreateMainTask();
  const isSavePrimary = !unfinishedTask || titleField.text !== '';

  const handleSave = () => {
    const title = titleField.validateText();
    if (title !== null && createMainTask(title)) titleField.setText('');
  };

  return (
    <>
      {unfinishedTask ? (
        <ContinueOffer task={unfinishedTask} />
      ) : (
        <View style={!hasTasks && styles.withoutHeader}>
          {hasTasks && <CardHeader label="Today’s one thing" />}
          <IllustratedMessage
            isCompact
            illustration="firstStep"
            title="What’s on your mind?"
            message="Just one thing. The rest can wait."
          />
        </View>
      )}
      <View style={styles.field}>
        <TextField
          label="Write one thing"
          placeholder="Write one thing"
          field={titleField}
          onSubmit={handleSave}
          trailing={
            <IconButton
              icon="arrow-up"
              label="Save task"
              color={isSavePrimary ? 'onPrimary' : 'primary'}
              backgroundColor={isSavePrimary ? 'primary' : 'surface'}
              onPress={handleSave}
            />
          }
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  withoutHeader: { paddingTop: 8 },
  field: { marginTop: 14, marginBottom: 12 },
});
