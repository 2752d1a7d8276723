import { getAdjacentMinutes, STEP_MINUTES_RANGE } from '@/domain/steps';
import { formatMinutes } from '@/shared/format/counts';

import { StepperRow } from './StepperRow';

interface MinutesFieldProps {
  minutes: number;
  onChange: (minutes: number) => void;
}

export function MinutesField({ minutes, onChange }: MinutesFieldProps) {
  return (
    <StepperRow
      title="About how long?"
      label="minutes"
      value={minutes}
      valueText={formatMinutes(minutes)}
      range={STEP_MINUTES_RANGE}
      getAdjacentValue={getAdjacentMinutes}
      onChange={onChange}
    />
  );
}
