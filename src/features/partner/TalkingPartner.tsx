import { useState } from 'react';

import { getStage } from '@/domain/partner';
import type { Partner } from '@/repositories/partner';
import { playLightHaptic } from '@/shared/haptics';
import { Touchable } from '@/shared/ui/Touchable';

import { TOP_MARGIN_FRACTIONS } from './partnerArt';
import { PartnerFigure } from './PartnerFigure';
import { SpeechBubble } from './SpeechBubble';
import { getSpeechLine } from './speechLines';
import { useIsAsleep } from './useIsAsleep';
import { useReaction } from './useReaction';

const SPEECH_DURATION_MS = 3200;

/** Answers a tap with a hop and a line. At night it does so without waking. */
export function TalkingPartner({ partner, size }: { partner: Partner; size: number }) {
  const [tapCount, setTapCount] = useState(0);
  const reactionId = useReaction(tapCount, SPEECH_DURATION_MS);
  const isAsleep = useIsAsleep();
  const stage = getStage(partner);
  const isSpeaking = reactionId !== null;

  return (
    <>
      <Touchable
        aria-label={`Say ${isAsleep ? 'good night' : 'hello'} to ${partner.name}`}
        onPress={() => {
          playLightHaptic();
          setTapCount(tapCount + 1);
        }}
      >
        <PartnerFigure
          growth={partner}
          size={size}
          isAsleep={isAsleep}
          isHappy={isSpeaking && !isAsleep}
          hopId={reactionId}
        />
      </Touchable>
      {isSpeaking && (
        <SpeechBubble
          key={reactionId}
          line={getSpeechLine(stage, isAsleep, tapCount - 1)}
          bottom={size * (1 - TOP_MARGIN_FRACTIONS[stage])}
        />
      )}
    </>
  );
}
