import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import type { Stage } from '@/domain/partner';
import { radii } from '@/shared/theme/layout';
import { useTheme } from '@/shared/theme/ThemeProvider';

import { BOTTOM_MARGIN_FRACTION, CLOSE_UP_SCALES, TOP_MARGIN_FRACTIONS } from './partnerArt';
import { PartnerFigure } from './PartnerFigure';

interface StagePortraitProps {
  stage: Stage;
  /** The disc's diameter, as a fraction of the screen's height. */
  heightFraction?: number;
}

/** The happy figure of `stage`, centered on a disc. It hops once on mount. */
export function StagePortrait({ stage, heightFraction = 0.34 }: StagePortraitProps) {
  const { colors } = useTheme();
  const diameter = useSafeAreaFrame().height * heightFraction;
  const size = diameter * CLOSE_UP_SCALES[stage];
  const translateY = (size * (BOTTOM_MARGIN_FRACTION - TOP_MARGIN_FRACTIONS[stage])) / 2;
  const backgroundColor = stage === 'egg' ? colors.accentSoft : colors.primarySoft;

  return (
    <View style={[styles.disc, { width: diameter, height: diameter, backgroundColor }]}>
      <View style={{ transform: [{ translateY }] }}>
        <PartnerFigure
          growth={{ growthPoints: 0, celebratedStage: stage }}
          size={size}
          isHappy
          hopId={0}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    overflow: 'hidden',
  },
});
