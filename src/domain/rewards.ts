export const AWARD_AMOUNTS = { step: 1, task: 5, habit: 3 } as const;

export type AwardReason = keyof typeof AWARD_AMOUNTS;
