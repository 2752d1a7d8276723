import adultAsleep from '@assets/art/partner/adult-asleep.svg';
import adultHappy from '@assets/art/partner/adult-happy.svg';
import adultIdle from '@assets/art/partner/adult-idle.svg';
import babyAsleep from '@assets/art/partner/baby-asleep.svg';
import babyHappy from '@assets/art/partner/baby-happy.svg';
import babyIdle from '@assets/art/partner/baby-idle.svg';
import childAsleep from '@assets/art/partner/child-asleep.svg';
import childHappy from '@assets/art/partner/child-happy.svg';
import childIdle from '@assets/art/partner/child-idle.svg';

import type { HatchedStage, Stage } from '@/domain/partner';

type Pose = 'idle' | 'happy' | 'asleep';

export const POSE_ART: Record<HatchedStage, Record<Pose, number>> = {
  baby: { idle: babyIdle, happy: babyHappy, asleep: babyAsleep },
  child: { idle: childIdle, happy: childHappy, asleep: childAsleep },
  adult: { idle: adultIdle, happy: adultHappy, asleep: adultAsleep },
};

/** The empty space above each stage's figure, as a fraction of its square artwork. */
export const TOP_MARGIN_FRACTIONS: Record<Stage, number> = {
  egg: 0.45,
  baby: 0.34,
  child: 0.19,
  adult: 0.05,
};

/** The empty space below every figure, as a fraction of its square artwork. */
export const BOTTOM_MARGIN_FRACTION = 0.08;

/** Scale factors that give the figures of all stages a similar height. */
export const CLOSE_UP_SCALES: Record<Stage, number> = {
  egg: 1.25,
  baby: 1.1,
  child: 0.95,
  adult: 0.82,
};
