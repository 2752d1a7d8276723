import type { Database } from '@/db/database';
import { AWARD_AMOUNTS, type AwardReason } from '@/domain/rewards';
import { findLatestCoinEvent, insertCoinEvent, type NewCoinEvent } from '@/repositories/coinEvents';
import { addGrowthPoints, findPartner } from '@/repositories/partner';
import { addToLedgerSum } from '@/repositories/profile';

// Each function takes `tx`, the transaction of the change that causes the event.

/** Appends `event` and updates the running sums of coins and growth points. */
export function appendCoinEvent(tx: Database, event: NewCoinEvent): void {
  insertCoinEvent(tx, event);
  addToLedgerSum(tx, event.amount);
  if (event.growth !== 0) addGrowthPoints(tx, event.growth);
}

export function grantAward(tx: Database, reason: AwardReason, refId: number, now: Date): void {
  const amount = AWARD_AMOUNTS[reason];
  const growth = findPartner(tx) ? amount : 0;
  appendCoinEvent(tx, { amount, growth, reason, refId, createdAt: now });
}

export function reverseAward(tx: Database, reason: AwardReason, refId: number, now: Date): void {
  const award = findLatestCoinEvent(tx, reason, refId);
  if (!award || award.amount < 0) {
    throw new Error(`no unreversed award exists for reason "${reason}" and refId ${refId}`);
  }
  appendCoinEvent(tx, {
    amount: -award.amount,
    growth: -award.growth,
    reason,
    refId,
    createdAt: now,
  });
}
