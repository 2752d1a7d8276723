import { useDeferredValue, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable, { type SortableGridDragEndParams } from 'react-native-sortables';

import type { Step } from '@/repositories/steps';
import { playLightHaptic, playSelectionHaptic } from '@/shared/haptics';
import { sizes } from '@/shared/theme/layout';
import { Text } from '@/shared/ui/Text';

import { useMoveStep } from '../stepQueries';
import { EditableStepRow, type SwipeableRef } from './EditableStepRow';

interface SortableStepListProps {
  steps: Step[];
  /** The enclosing scroll view, which scrolls when a row is dragged to its edge. */
  scrollRef: AnimatedRef<Animated.ScrollView>;
}

export function SortableStepList({ steps, scrollRef }: SortableStepListProps) {
  const moveStep = useMoveStep();
  // The grid keeps the dragged order internally, so a failed write remounts it.
  const [failureCount, setFailureCount] = useState(0);
  // The gestures are costly to mount, so the screen's first frame renders without them.
  const hasGestures = useDeferredValue(true, false);
  const openRowRef = useRef<SwipeableRef>(null);

  const closeOtherRow = (rowRef: SwipeableRef) => {
    const previousRowRef = openRowRef.current;
    if (previousRowRef !== rowRef) previousRowRef?.current?.close();
    openRowRef.current = rowRef;
  };
  const handleDragEnd = ({ key, toIndex }: SortableGridDragEndParams<Step>) => {
    if (!moveStep({ id: Number(key), index: toIndex })) setFailureCount(failureCount + 1);
  };
  const renderRow = (step: Step, index: number) => (
    <EditableStepRow
      key={step.id}
      step={step}
      hasDivider={index < steps.length - 1}
      hasGestures={hasGestures}
      onSwipeOpen={closeOtherRow}
      onMove={(offset) => moveStep({ id: step.id, index: index + offset })}
    />
  );

  if (!hasGestures) return steps.map(renderRow);
  return (
    <>
      <Sortable.Grid
        key={failureCount}
        data={steps}
        keyExtractor={(step) => String(step.id)}
        renderItem={({ item, index }) => renderRow(item, index)}
        columns={1}
        customHandle
        dragActivationDelay={0}
        dragActivationFailOffset={sizes.touchTarget}
        overDrag="vertical"
        activeItemScale={1.02}
        inactiveItemOpacity={0.7}
        enableActiveItemSnap={false}
        itemEntering={null}
        itemExiting={null}
        scrollableRef={scrollRef}
        onDragStart={playLightHaptic}
        onOrderChange={playSelectionHaptic}
        onDragEnd={handleDragEnd}
      />
      <Text variant="caption" color="textSecondary" isCentered style={styles.hint}>
        Drag to reorder. Swipe to edit or delete.
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  hint: { marginTop: 16, paddingHorizontal: sizes.gutter },
});
