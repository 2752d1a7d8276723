import type { LocalTime } from '@/domain/times';
import { useFormatTime } from '@/shared/format/useFormatTime';
import { useAdapters } from '@/shared/hooks/useAdapters';

import { ValueButton, type ValueButtonProps } from './ValueButton';

interface TimeFieldProps extends Pick<ValueButtonProps, 'label' | 'isInactive' | 'isLarge'> {
  value: LocalTime;
  onChange: (time: LocalTime) => void;
}

export function TimeField({ value, onChange, ...buttonProps }: TimeFieldProps) {
  const { TimePicker } = useAdapters();
  const formatTime = useFormatTime();
  return (
    <TimePicker
      title={buttonProps.label}
      value={value}
      onChange={onChange}
      renderTrigger={(openPicker) => (
        <ValueButton {...buttonProps} valueText={formatTime(value)} onPress={openPicker} />
      )}
    />
  );
}
