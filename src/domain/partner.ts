import type { TextRule } from './text';

/** In order of growth. */
export const STAGES = ['egg', 'baby', 'child', 'adult'] as const;

export type Stage = (typeof STAGES)[number];
export type HatchedStage = Exclude<Stage, 'egg'>;

export interface PartnerGrowth {
  growthPoints: number;
  celebratedStage: Stage;
}

export const PARTNER_NAME_RULE: TextRule = { fieldName: 'partner name', maxGraphemeCount: 12 };

/** The growth points at which each stage begins. */
export const STAGE_THRESHOLDS: Record<HatchedStage, number> = { baby: 30, child: 150, adult: 500 };

export const NEXT_STAGES: Record<Stage, HatchedStage | null> = {
  egg: 'baby',
  baby: 'child',
  child: 'adult',
  adult: null,
};

const EGG_CRACK_THRESHOLD = 20;

/** Returns the earliest stage that is reached but not celebrated. */
export function findUncelebratedStage(growth: PartnerGrowth): HatchedStage | null {
  const nextStage = NEXT_STAGES[growth.celebratedStage];
  return nextStage && growth.growthPoints >= STAGE_THRESHOLDS[nextStage] ? nextStage : null;
}

/** Returns the stage for `growthPoints`, or `celebratedStage` if that is later. */
export function getStage(growth: PartnerGrowth): Stage {
  const stage = findUncelebratedStage(growth);
  return stage ? getStage({ ...growth, celebratedStage: stage }) : growth.celebratedStage;
}

export function isEggCracked(growthPoints: number): boolean {
  return growthPoints >= EGG_CRACK_THRESHOLD;
}
