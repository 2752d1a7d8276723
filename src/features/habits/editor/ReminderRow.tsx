import { StyleSheet, View } from 'react-native';

import type { LocalTime } from '@/domain/times';
import { useNotificationsEnabled } from '@/features/profile/queries';
import { useAdapters } from '@/shared/hooks/useAdapters';
import { IconButton } from '@/shared/ui/IconButton';
import { ListRow } from '@/shared/ui/ListRow';
import { TextLink } from '@/shared/ui/TextLink';
import { TimeField } from '@/shared/ui/TimeField';

interface ReminderRowProps {
  time: LocalTime | null;
  /** The picker's initial value while `time` is null. */
  suggestedTime: LocalTime;
  onChange: (time: LocalTime | null) => void;
}

export function ReminderRow({ time, suggestedTime, onChange }: ReminderRowProps) {
  const { TimePicker } = useAdapters();
  const notificationsEnabled = useNotificationsEnabled();

  return (
    <ListRow
      icon="bell"
      title="Reminder"
      subtitle={time && !notificationsEnabled ? 'Off in Settings' : undefined}
      trailing={
        time ? (
          <View style={styles.controls}>
            <TimeField label="Reminder" value={time} onChange={onChange} />
            <IconButton
              icon="x"
              label="Remove reminder"
              color="textSecondary"
              onPress={() => onChange(null)}
            />
          </View>
        ) : (
          <TimePicker
            title="Reminder"
            value={suggestedTime}
            onChange={onChange}
            renderTrigger={(openPicker) => (
              <TextLink
                label="Add"
                accessibilityLabel="Add reminder"
                variant="bodyMedium"
                onPress={openPicker}
              />
            )}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', marginEnd: -12 },
});
