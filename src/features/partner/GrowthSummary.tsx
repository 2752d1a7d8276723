import { View } from 'react-native';

import { getStage, NEXT_STAGES, STAGE_THRESHOLDS } from '@/domain/partner';
import type { Partner } from '@/repositories/partner';
import { radii } from '@/shared/theme/layout';
import { createStylesHook } from '@/shared/theme/ThemeProvider';
import { ProgressBar } from '@/shared/ui/ProgressBar';
import { Text } from '@/shared/ui/Text';

import { StageList } from './StageList';
import { STAGE_LABELS, STAGE_TEXTS } from './stageTexts';

function describeProgress(partner: Partner) {
  const { growthPoints } = partner;
  const nextStage = NEXT_STAGES[getStage(partner)];
  if (!nextStage)
    return { fraction: 1, goalText: 'All grown up', pointsText: `${growthPoints} points` };

  const threshold = STAGE_THRESHOLDS[nextStage];
  return {
    fraction: growthPoints / threshold,
    goalText: `${threshold - growthPoints} more to ${STAGE_TEXTS[nextStage].goal}`,
    pointsText: `${growthPoints} / ${threshold}`,
  };
}

export function GrowthSummary({ partner }: { partner: Partner }) {
  const styles = useStyles();
  const stage = getStage(partner);
  const { fraction, goalText, pointsText } = describeProgress(partner);

  return (
    <View>
      <View style={[styles.row, styles.titleRow]}>
        <Text role="heading" variant="display" style={styles.name}>
          {partner.name}
        </Text>
        <View style={styles.badge}>
          <Text variant="captionMedium" color="primary">
            {STAGE_LABELS[stage]}
          </Text>
        </View>
      </View>
      <ProgressBar label="Growth" fraction={fraction} />
      <View style={[styles.row, styles.captionRow]}>
        <Text variant="caption" color="textSecondary">
          {goalText}
        </Text>
        <Text variant="caption" color="textSecondary">
          {pointsText}
        </Text>
      </View>
      <StageList currentStage={stage} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  titleRow: { marginBottom: 12 },
  captionRow: { marginTop: 8, marginBottom: 20 },
  name: { flexShrink: 1 },
  badge: {
    paddingHorizontal: 14,
    paddingVertical: 5,
    borderRadius: radii.full,
    backgroundColor: colors.primarySoft,
  },
}));
