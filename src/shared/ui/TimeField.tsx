import type { LocalTime } from '@/domain/times';
import { useFormatTime } from '@/shared/format/useFormatTime';
import { useAdapters } from '@/shared/hooks/useAdapters';

import { ValueButton } from './ValueButton';

interface TimeFieldProps {
  label: string;
  value: LocalTime;
  onChange: (time: LocalTime) => void;
  isInactive?: boolean;
}

export function TimeField({ label, value, onChange, isInactive }: TimeFieldProps) {
  const { TimePicker } = useAdapters();
  const formatTime = useFormatTime();
  return (
    <TimePicker
      title={label}
      value={value}
      onChange={onChange}
      renderTrigger={(openPicker) => (
        <ValueButton
          label={label}
          valueText={formatTime(value)}
          isInactive={isInactive}
          onPress={openPicker}
        />
      )}
    />
  );
}
