import nestBackArt from '@assets/art/partner/nest-back.svg';
import nestFrontArt from '@assets/art/partner/nest-front.svg';
import shellArt from '@assets/art/partner/shell.svg';
import crackedShellArt from '@assets/art/partner/shell-cracked.svg';
import { StyleSheet, View } from 'react-native';

import { getStage, isEggCracked, type PartnerGrowth } from '@/domain/partner';
import { Artwork } from '@/shared/ui/Artwork';

import { FigureMotion } from './FigureMotion';
import { POSE_ART } from './partnerArt';

const HOP_HEIGHT_FRACTION = 0.12;
const EGG_HOP_HEIGHT_FRACTION = 0.06;

interface PartnerFigureProps {
  growth: PartnerGrowth;
  size: number;
  isAsleep?: boolean;
  /** Takes precedence over `isAsleep`. */
  isHappy?: boolean;
  /** Each new value but null starts a hop. */
  hopId?: number | null;
}

export function PartnerFigure({
  growth,
  size,
  isAsleep,
  isHappy,
  hopId = null,
}: PartnerFigureProps) {
  const stage = getStage(growth);
  const frameStyle = { width: size, height: size };

  if (stage === 'egg') {
    return (
      <View style={frameStyle}>
        <Artwork source={nestBackArt} style={StyleSheet.absoluteFill} />
        <FigureMotion
          idleAnimation={isAsleep ? 'breathe' : 'wobble'}
          hopId={hopId}
          hopHeight={size * EGG_HOP_HEIGHT_FRACTION}
        >
          <Artwork
            source={isEggCracked(growth.growthPoints) ? crackedShellArt : shellArt}
            style={StyleSheet.absoluteFill}
          />
        </FigureMotion>
        <Artwork source={nestFrontArt} style={StyleSheet.absoluteFill} />
      </View>
    );
  }

  const restingPose = isAsleep ? 'asleep' : 'idle';
  const visiblePose = isHappy ? 'happy' : restingPose;
  return (
    <View testID={`${stage}-${visiblePose}`} style={frameStyle}>
      <FigureMotion
        idleAnimation={isAsleep ? 'breathe' : 'sway'}
        hopId={hopId}
        hopHeight={size * HOP_HEIGHT_FRACTION}
      >
        {/* Both poses stay mounted, so that a tap does not wait for an image to decode. */}
        {([restingPose, 'happy'] as const).map((pose) => (
          <Artwork
            key={pose}
            source={POSE_ART[stage][pose]}
            style={[StyleSheet.absoluteFill, pose !== visiblePose && styles.hidden]}
          />
        ))}
      </FigureMotion>
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { opacity: 0 },
});
