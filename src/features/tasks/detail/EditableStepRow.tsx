import { useNavigation } from '@react-navigation/native';
import { type RefObject, useRef } from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import Sortable from 'react-native-sortables';

import type { Step } from '@/repositories/steps';
import { formatMinutes } from '@/shared/format/counts';
import { sizes } from '@/shared/theme/layout';
import { createStylesHook } from '@/shared/theme/ThemeProvider';
import { CheckCircle } from '@/shared/ui/CheckCircle';
import { Divider } from '@/shared/ui/Divider';
import { Icon } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';

import { useDeleteStep, useStepCheck } from '../stepQueries';
import { SwipeActions } from './SwipeActions';

export type SwipeableRef = RefObject<SwipeableMethods | null>;

interface EditableStepRowProps {
  step: Step;
  hasDivider: boolean;
  /** Enables swiping and dragging. It requires an enclosing `Sortable.Grid`. */
  hasGestures: boolean;
  onMove: (offset: -1 | 1) => void;
  onSwipeOpen: (swipeableRef: SwipeableRef) => void;
}

export function EditableStepRow({
  step,
  hasDivider,
  hasGestures,
  onMove,
  onSwipeOpen,
}: EditableStepRowProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { isChecked, toggleCheck } = useStepCheck(step);
  const deleteStep = useDeleteStep();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const openEditor = () => navigation.navigate('EditStep', { stepId: step.id });
  const screenReaderActions = [
    { name: 'moveUp', label: 'Move up', onSelect: () => onMove(-1) },
    { name: 'moveDown', label: 'Move down', onSelect: () => onMove(1) },
    { name: 'edit', label: 'Edit', onSelect: openEditor },
    { name: 'delete', label: 'Delete', onSelect: () => deleteStep(step) },
  ];

  const Handle = hasGestures ? Sortable.Handle : View;
  const row = (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-label={step.title}
        aria-checked={isChecked}
        accessibilityActions={screenReaderActions.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={({ nativeEvent }) => {
          screenReaderActions.find(({ name }) => name === nativeEvent.actionName)?.onSelect();
        }}
        onPress={toggleCheck}
        style={styles.checkbox}
      >
        <CheckCircle isChecked={isChecked} />
      </Touchable>
      <Touchable
        aria-label={`Edit ${step.title}, ${formatMinutes(step.minutes)}`}
        onPress={openEditor}
        style={styles.texts}
      >
        <Text variant={isChecked ? 'body' : 'bodyMedium'} isStruck={isChecked}>
          {step.title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {formatMinutes(step.minutes)}
        </Text>
      </Touchable>
      <Handle>
        <View testID="drag-handle" style={styles.handle}>
          <Icon name="drag-indicator" size={24} color="textSecondary" />
        </View>
      </Handle>
      {hasDivider && (
        <View style={styles.divider}>
          <Divider />
        </View>
      )}
    </View>
  );
  if (!hasGestures) return row;

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      overshootRight={false}
      onSwipeableWillOpen={() => onSwipeOpen(swipeableRef)}
      renderRightActions={(_progress, _translation, swipeable) => (
        <SwipeActions
          onEdit={() => {
            swipeable.close();
            openEditor();
          }}
          onDelete={() => deleteStep(step)}
        />
      )}
    >
      {row}
    </ReanimatedSwipeable>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', backgroundColor: colors.background },
  checkbox: {
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingStart: sizes.gutter,
    paddingEnd: 12,
  },
  texts: { flex: 1, paddingVertical: 13 },
  handle: { paddingStart: 16, paddingEnd: sizes.gutter, paddingVertical: 20 },
  divider: { position: 'absolute', start: sizes.gutter, end: sizes.gutter, bottom: 0 },
}));
