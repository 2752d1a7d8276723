import type { ComponentType, ReactNode } from 'react';

import type { LocalTime } from '@/domain/times';

export interface TimePickerProps {
  title: string;
  value: LocalTime;
  /** Called when the user confirms a time, and not when they dismiss the picker. */
  onChange: (time: LocalTime) => void;
  /** Renders the control that opens the picker. */
  renderTrigger: (openPicker: () => void) => ReactNode;
}

export type TimePicker = ComponentType<TimePickerProps>;
