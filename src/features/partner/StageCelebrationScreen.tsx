import { useEffect, useEffectEvent } from 'react';

import { playSuccessHaptic } from '@/shared/haptics';
import type { RootScreenProps } from '@/shared/navigation/routes';
import { useCloseScreen } from '@/shared/navigation/useCloseScreen';
import { useShowToast } from '@/shared/toast/ToastProvider';

import { Confetti } from './Confetti';
import { PortraitScreen } from './PortraitScreen';
import { useCelebrateStage, usePartner } from './queries';
import { formatStageHeadline, STAGE_TEXTS } from './stageTexts';

export function StageCelebrationScreen({ route }: RootScreenProps<'StageCelebration'>) {
  const { stage } = route.params;
  const partner = usePartner();
  const celebrateStage = useCelebrateStage();
  const showToast = useShowToast();
  const closeScreen = useCloseScreen();

  // Recorded on opening, so that every way of leaving the screen counts.
  const handleOpen = useEffectEvent(() => {
    showToast(null);
    playSuccessHaptic();
    celebrateStage(stage);
  });
  useEffect(() => handleOpen(), []);

  if (!partner) return null;
  return (
    <>
      <PortraitScreen
        stage={stage}
        title={formatStageHeadline(partner.name, stage)}
        message={STAGE_TEXTS[stage].message}
        buttonLabel="Say hello"
        onPress={closeScreen}
      />
      <Confetti />
    </>
  );
}
