import type { PartnerGrowth } from '@/domain/partner';

import { PartnerFigure } from './PartnerFigure';
import { useIsAsleep } from './useIsAsleep';
import { useReaction } from './useReaction';

const HAPPY_DURATION_MS = 1600;

interface CheeringPartnerProps {
  growth: PartnerGrowth;
  size: number;
  /** Each increase makes the partner hop in its happy pose, even at night. */
  triggerCount: number;
}

export function CheeringPartner({ triggerCount, ...figureProps }: CheeringPartnerProps) {
  const isAsleep = useIsAsleep();
  const hopId = useReaction(triggerCount, HAPPY_DURATION_MS);
  return (
    <PartnerFigure {...figureProps} isAsleep={isAsleep} isHappy={hopId !== null} hopId={hopId} />
  );
}
