import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { type StepDraft, sumMinutes } from '@/domain/steps';
import { formatCount, formatMinutes } from '@/shared/format/counts';
import { useAnnouncement } from '@/shared/hooks/useAnnouncement';
import { radii, sizes } from '@/shared/theme/layout';
import { createStylesHook } from '@/shared/theme/ThemeProvider';
import { Button } from '@/shared/ui/Button';
import { ButtonGroup } from '@/shared/ui/ButtonGroup';
import { DividedList } from '@/shared/ui/DividedList';
import { Sheet } from '@/shared/ui/Sheet';
import { SheetTitle } from '@/shared/ui/SheetTitle';
import { Text } from '@/shared/ui/Text';

const ROW_STAGGER_MS = 60;

interface SplitReviewProps {
  steps: readonly StepDraft[];
  onAccept: () => void;
  onDiscard: () => void;
}

export function SplitReview({ steps, onAccept, onDiscard }: SplitReviewProps) {
  const styles = useStyles();
  const summary = `${formatCount(steps.length, 'step')}, about ${formatCount(sumMinutes(steps), 'minute')}.`;
  useAnnouncement(summary);

  return (
    <Sheet
      footer={
        <ButtonGroup>
          <Button label="Accept steps" onPress={onAccept} />
          <Button variant="text" label="Discard" onPress={onDiscard} />
        </ButtonGroup>
      }
    >
      <SheetTitle title="Does this feel doable?" message={`${summary} Edit them any time.`} />
      <DividedList>
        {steps.map((step, index) => (
          <Animated.View
            key={index}
            accessible
            entering={FadeIn.delay(index * ROW_STAGGER_MS)}
            style={styles.row}
          >
            <View style={styles.badge}>
              <Text variant="captionMedium" color="primary" maxFontSizeMultiplier={1.3}>
                {index + 1}
              </Text>
            </View>
            <Text variant="bodyMedium" style={styles.title}>
              {step.title}
            </Text>
            <Text variant="caption" color="textSecondary">
              {formatMinutes(step.minutes)}
            </Text>
          </Animated.View>
        ))}
      </DividedList>
    </Sheet>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: sizes.row,
    paddingVertical: 8,
  },
  badge: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.primarySoft,
  },
  title: { flex: 1 },
}));
