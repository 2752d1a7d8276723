import { View } from 'react-native';

import { useStepCheck } from '@/features/tasks/stepQueries';
import type { Step } from '@/repositories/steps';
import { formatCount, formatMinutes } from '@/shared/format/counts';
import { radii } from '@/shared/theme/layout';
import { createStylesHook } from '@/shared/theme/ThemeProvider';
import { CheckCircle } from '@/shared/ui/CheckCircle';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';

export function StepCheckRow({ step, isNext }: { step: Step; isNext: boolean }) {
  const styles = useStyles();
  const { isChecked, toggleCheck } = useStepCheck(step);

  return (
    <Touchable
      role="checkbox"
      aria-label={step.title}
      aria-checked={isChecked}
      accessibilityHint={`${isNext ? 'Next step, ' : ''}${formatCount(step.minutes, 'minute')}`}
      onPress={toggleCheck}
      style={[styles.row, isNext && styles.nextRow]}
    >
      <CheckCircle isChecked={isChecked} isEmphasized={isNext} />
      <View style={styles.texts}>
        {isNext && (
          <Text variant="overline" color="primary">
            Next step
          </Text>
        )}
        <Text variant={isNext ? 'label' : 'body'} isStruck={isChecked}>
          {step.title}
        </Text>
      </View>
      <Text
        variant={isNext ? 'captionMedium' : 'caption'}
        color={isNext ? 'primary' : 'textSecondary'}
        maxFontSizeMultiplier={1.4}
      >
        {formatMinutes(step.minutes)}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -10,
    paddingStart: 13,
    paddingEnd: 10,
    paddingVertical: 11,
    borderRadius: radii.control,
  },
  nextRow: { backgroundColor: colors.primarySoft },
  texts: { flex: 1, gap: 1, marginStart: 15, marginEnd: 8 },
}));
