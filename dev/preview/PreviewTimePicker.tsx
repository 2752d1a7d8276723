import type { TimePickerProps } from '@/ports/TimePicker';
import { radii } from '@/shared/theme/layout';
import { useTheme } from '@/shared/theme/ThemeProvider';
import { typography } from '@/shared/theme/typography';
import { PickerDialog } from '@/shared/ui/PickerDialog';

export function PreviewTimePicker(props: TimePickerProps) {
  const { colors } = useTheme();
  const { fontFamily, fontSize } = typography.display;

  return (
    <PickerDialog
      {...props}
      renderPicker={(time, setTime) => (
        <input
          type="time"
          aria-label="Time"
          defaultValue={time}
          onChange={({ target }) => setTime(target.value || time)}
          style={{
            fontFamily,
            fontSize,
            padding: 16,
            border: 0,
            borderRadius: radii.control,
            textAlign: 'center',
            color: colors.text,
            background: colors.surfaceMuted,
          }}
        />
      )}
    />
  );
}
