import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';

import type { HatchedStage } from '@/domain/partner';

import { useUncelebratedStage } from './queries';

/**
 * Calls `onNewStage` once for each uncelebrated stage, as soon as the screen is focused.
 * `skipsInitialStage` ignores a stage that is already uncelebrated on mount.
 */
export function useNewStageEffect(
  onNewStage: (stage: HatchedStage) => void,
  { skipsInitialStage = false } = {},
): void {
  const stage = useUncelebratedStage();
  const isFocused = useIsFocused();
  const handledStageRef = useRef(skipsInitialStage ? stage : null);
  const handleNewStage = useEffectEvent(onNewStage);

  useEffect(() => {
    if (!isFocused || stage === handledStageRef.current) return;
    handledStageRef.current = stage;
    if (stage) handleNewStage(stage);
  }, [isFocused, stage]);
}
