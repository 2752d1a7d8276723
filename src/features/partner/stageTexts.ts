import type { HatchedStage, Stage } from '@/domain/partner';

interface StageTexts {
  /** Completes "18 more to …". */
  goal: string;
  /** Follows the partner's name. */
  headline: string;
  message: string;
}

export const STAGE_LABELS: Record<Stage, string> = {
  egg: 'Egg',
  baby: 'Baby',
  child: 'Child',
  adult: 'Adult',
};

export const STAGE_TEXTS: Record<HatchedStage, StageTexts> = {
  baby: { goal: 'hatch', headline: 'hatched!', message: 'Your small steps did that.' },
  child: { goal: 'grow', headline: 'got bigger!', message: 'A little at a time, just like you.' },
  adult: {
    goal: 'grow up',
    headline: 'grew up!',
    message: 'Small steps brought you both here.',
  },
};

export function formatStageHeadline(partnerName: string, stage: HatchedStage): string {
  return `${partnerName} ${STAGE_TEXTS[stage].headline}`;
}
