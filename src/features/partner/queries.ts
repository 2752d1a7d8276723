import { findUncelebratedStage, type HatchedStage } from '@/domain/partner';
import { findPartner, type Partner } from '@/repositories/partner';
import { celebrateStage, receiveEgg } from '@/services/partner';
import { useDatabaseMutation } from '@/shared/data/useDatabaseMutation';
import { useDatabaseQuery } from '@/shared/data/useDatabaseQuery';

export function usePartner(): Partner | null {
  return useDatabaseQuery(['partner'], findPartner);
}

export function useHasPartner(): boolean {
  return useDatabaseQuery(['partner'], findPartner, (partner) => partner !== null);
}

export function useUncelebratedStage(): HatchedStage | null {
  return useDatabaseQuery(
    ['partner'],
    findPartner,
    (partner) => partner && findUncelebratedStage(partner),
  );
}

export function useReceiveEgg() {
  return useDatabaseMutation(receiveEgg, { invalidates: ['partner'], isSingleUse: true });
}

export function useCelebrateStage() {
  return useDatabaseMutation(celebrateStage, { invalidates: ['partner'] });
}
