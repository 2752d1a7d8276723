import type { Database } from '@/db/database';
import { findUncelebratedStage, type HatchedStage, PARTNER_NAME_RULE } from '@/domain/partner';
import { requireValidText } from '@/domain/text';
import { findPartner, insertPartner, setCelebratedStage } from '@/repositories/partner';

/** Creates the partner with 0 growth points. Does nothing if it exists. */
export function receiveEgg(db: Database, name: string, now: Date): void {
  if (findPartner(db)) return;
  insertPartner(db, { name: requireValidText(name, PARTNER_NAME_RULE), receivedAt: now });
}

/** Records `stage` as celebrated. Does nothing unless it is the earliest uncelebrated stage. */
export function celebrateStage(db: Database, stage: HatchedStage): void {
  const partner = findPartner(db);
  if (partner && findUncelebratedStage(partner) === stage) setCelebratedStage(db, stage);
}
