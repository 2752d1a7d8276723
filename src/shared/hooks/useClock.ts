import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { type LocalDate, toLocalDate } from '@/domain/dates';

const MINUTE_MS = 60_000;

function subscribeToClock(onTick: () => void): () => void {
  let timeoutId: ReturnType<typeof setTimeout>;
  const scheduleTick = () => {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(handleTick, MINUTE_MS - (Date.now() % MINUTE_MS));
  };
  const handleTick = () => {
    scheduleTick();
    onTick();
  };
  scheduleTick();
  const appStateSubscription = AppState.addEventListener('change', handleTick);
  return () => {
    clearTimeout(timeoutId);
    appStateSubscription.remove();
  };
}

/**
 * Evaluates `selectValue` at the start of each minute and on return to the foreground. The
 * component renders again only when the result changes.
 */
export function useClock<T extends string | number | boolean>(selectValue: (now: Date) => T): T {
  return useSyncExternalStore(subscribeToClock, () => selectValue(new Date()));
}

export function useToday(): LocalDate {
  return useClock(toLocalDate);
}
