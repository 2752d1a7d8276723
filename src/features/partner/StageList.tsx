import eggArt from '@assets/art/partner/egg.svg';
import { View } from 'react-native';

import { type Stage, STAGES } from '@/domain/partner';
import { radii } from '@/shared/theme/layout';
import { createStylesHook, useTheme } from '@/shared/theme/ThemeProvider';
import { Artwork } from '@/shared/ui/Artwork';
import { Text } from '@/shared/ui/Text';

import { POSE_ART } from './partnerArt';
import { STAGE_LABELS } from './stageTexts';

/** All stages in a row. Those after `currentStage` are silhouettes. */
export function StageList({ currentStage }: { currentStage: Stage }) {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View style={styles.row}>
      {STAGES.map((stage, index) => {
        const isCurrent = stage === currentStage;
        const isReached = index <= STAGES.indexOf(currentStage);
        const status = isReached ? 'reached' : 'still ahead';
        return (
          <View
            key={stage}
            accessible
            role="img"
            aria-label={`${STAGE_LABELS[stage]}, ${isCurrent ? 'current stage' : status}`}
            style={[styles.cell, isCurrent && styles.currentCell]}
          >
            <Artwork
              source={stage === 'egg' ? eggArt : POSE_ART[stage].idle}
              tintColor={isReached ? undefined : colors.outline}
              style={[styles.art, !isReached && styles.silhouette]}
            />
            <Text
              variant={isCurrent ? 'captionMedium' : 'caption'}
              color={isCurrent ? 'primary' : 'textSecondary'}
              maxFontSizeMultiplier={1.6}
            >
              {STAGE_LABELS[stage]}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', gap: 4 },
  cell: {
    flex: 1,
    alignItems: 'center',
    paddingTop: 6,
    paddingBottom: 8,
    borderRadius: radii.control,
  },
  currentCell: { backgroundColor: colors.primarySoft },
  art: { width: '90%', aspectRatio: 1 },
  silhouette: { opacity: 0.45 },
}));
