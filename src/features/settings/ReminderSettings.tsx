import type { LocalTime } from '@/domain/times';
import { useHabits, useSetReminderTime } from '@/features/habits/queries';
import { useDailySchedule, useUpdateProfile } from '@/features/profile/queries';
import { RemindersSwitchRow } from '@/features/reminders/RemindersSwitchRow';
import { Card } from '@/shared/ui/Card';
import { DividedList } from '@/shared/ui/DividedList';
import type { IconName } from '@/shared/ui/Icon';
import { ListRow } from '@/shared/ui/ListRow';
import { TimeField } from '@/shared/ui/TimeField';

export function ReminderSettings() {
  const { wakeTime, bedTime } = useDailySchedule();
  const activeHabits = useHabits().filter((habit) => !habit.archived);
  const updateProfile = useUpdateProfile();
  const setReminderTime = useSetReminderTime();

  return (
    <Card>
      <DividedList>
        <RemindersSwitchRow />
        <TimeRow
          icon="sunrise"
          title="Wake time"
          subtitle="Morning nudge"
          time={wakeTime}
          onChange={(time) => updateProfile({ wakeTime: time })}
        />
        <TimeRow
          icon="moon"
          title="Bedtime"
          subtitle="Reflection an hour before"
          time={bedTime}
          onChange={(time) => updateProfile({ bedTime: time })}
        />
        {activeHabits.map(
          ({ id, name, reminderTime }) =>
            reminderTime && (
              <TimeRow
                key={id}
                icon="repeat"
                title={name}
                subtitle="Habit reminder"
                time={reminderTime}
                onChange={(time) => setReminderTime({ id, reminderTime: time })}
              />
            ),
        )}
      </DividedList>
    </Card>
  );
}

interface TimeRowProps {
  icon: IconName;
  title: string;
  subtitle: string;
  time: LocalTime;
  onChange: (time: LocalTime) => void;
}

function TimeRow({ time, onChange, ...rowProps }: TimeRowProps) {
  return (
    <ListRow
      {...rowProps}
      trailing={<TimeField label={rowProps.title} value={time} onChange={onChange} />}
    />
  );
}
