import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform, StyleSheet } from 'react-native';

import { toLocalTime, toReferenceTimestamp } from '@/domain/times';
import type { TimePicker, TimePickerProps } from '@/ports/TimePicker';
import { useTheme } from '@/shared/theme/ThemeProvider';
import { useShowToast } from '@/shared/toast/ToastProvider';
import { PickerDialog } from '@/shared/ui/PickerDialog';

export const NativeTimePicker: TimePicker =
  Platform.OS === 'android' ? AndroidTimePicker : IosTimePicker;

function AndroidTimePicker({ value, onChange, renderTrigger }: TimePickerProps) {
  const showToast = useShowToast();
  return renderTrigger(() => {
    DateTimePickerAndroid.open({
      mode: 'time',
      value: toReferenceTimestamp(value),
      onValueChange: (_event, timestamp) => onChange(toLocalTime(timestamp)),
      onError: () => showToast({ message: 'The clock didn’t open. Please try again.' }),
    });
  });
}

function IosTimePicker(props: TimePickerProps) {
  const { scheme } = useTheme();
  return (
    <PickerDialog
      {...props}
      renderPicker={(time, setTime) => (
        <DateTimePicker
          testID="time-spinner"
          mode="time"
          display="spinner"
          themeVariant={scheme}
          value={toReferenceTimestamp(time)}
          onValueChange={(_event, timestamp) => setTime(toLocalTime(timestamp))}
          style={styles.spinner}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { alignSelf: 'center' },
});
