import type { RootScreenProps } from '@/shared/navigation/routes';
import { useDiscardGuard } from '@/shared/navigation/useDiscardGuard';
import { useShowToast } from '@/shared/toast/ToastProvider';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { DividedList } from '@/shared/ui/DividedList';
import { ListRow } from '@/shared/ui/ListRow';
import { Screen } from '@/shared/ui/Screen';
import { Text } from '@/shared/ui/Text';
import { TextField } from '@/shared/ui/TextField';
import { TopBar } from '@/shared/ui/TopBar';

import { useCreateHabit, useEditHabit, useHabitSnapshot, useRestoreHabit } from '../queries';
import { DeleteHabitRow } from './DeleteHabitRow';
import { GoalFields } from './GoalFields';
import { ReminderRow } from './ReminderRow';
import { useHabitForm } from './useHabitForm';

const DEFAULT_REMINDER_TIME = '09:00';

export function HabitEditorScreen({ navigation, route }: RootScreenProps<'HabitEditor'>) {
  const habit = useHabitSnapshot(route.params?.habitId);
  const form = useHabitForm(habit ?? undefined);
  const { discardDialog, disableGuard } = useDiscardGuard(form.hasUnsavedChanges);
  const showToast = useShowToast();
  const createHabit = useCreateHabit();
  const editHabit = useEditHabit();
  const restoreHabit = useRestoreHabit();
  const { draft, nameField } = form;

  const closeEditor = () => {
    disableGuard();
    navigation.goBack();
  };
  const handleSave = () => {
    if (nameField.validateText() === null) return;
    const isSaved = habit
      ? editHabit({ ...draft, id: habit.id, archived: habit.archived })
      : createHabit(draft);
    if (isSaved) closeEditor();
  };
  const handleArchive = (id: number) => {
    if (nameField.validateText() === null || !editHabit({ ...draft, id, archived: true })) return;
    showToast({
      message: 'Habit archived',
      action: { label: 'Undo', onPress: () => restoreHabit(id) },
    });
    closeEditor();
  };

  return (
    <Screen
      header={
        <TopBar
          isModal
          center={
            <Text role="heading" variant="heading">
              {habit ? 'Edit habit' : 'New habit'}
            </Text>
          }
        />
      }
      footer={<Button label="Save" onPress={handleSave} />}
    >
      <TextField label="Habit name" placeholder="Name it, like “Stretch”" field={nameField} />
      <GoalFields form={form} />
      <Card>
        <DividedList>
          <ReminderRow
            time={draft.reminderTime}
            suggestedTime={draft.targetTime ?? DEFAULT_REMINDER_TIME}
            onChange={form.setReminderTime}
          />
          {habit && !habit.archived && (
            <ListRow
              icon="archive"
              title="Archive habit"
              subtitle="Its record stays."
              onPress={() => handleArchive(habit.id)}
            />
          )}
          {habit && <DeleteHabitRow habit={habit} onDeleted={closeEditor} />}
        </DividedList>
      </Card>
      {discardDialog}
    </Screen>
  );
}
