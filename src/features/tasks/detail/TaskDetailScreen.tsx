import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';

import type { LocalDate } from '@/domain/dates';
import type { Task } from '@/repositories/tasks';
import { formatRelativeDate } from '@/shared/format/dates';
import { useToday } from '@/shared/hooks/useClock';
import type { RootScreenProps } from '@/shared/navigation/routes';
import { sizes } from '@/shared/theme/layout';
import { Button } from '@/shared/ui/Button';
import { IconButton } from '@/shared/ui/IconButton';
import { IllustratedMessage } from '@/shared/ui/IllustratedMessage';
import { Screen } from '@/shared/ui/Screen';
import { Text } from '@/shared/ui/Text';
import { TopBar } from '@/shared/ui/TopBar';

import { isLongTitle } from '../isLongTitle';
import { NoStepsPrompt } from '../NoStepsPrompt';
import { StepProgress } from '../StepProgress';
import { useSteps } from '../stepQueries';
import { useTask } from '../taskQueries';
import { SortableStepList } from './SortableStepList';

export function TaskDetailScreen({ navigation, route }: RootScreenProps<'TaskDetail'>) {
  const { taskId } = route.params;
  const task = useTask(taskId);
  const steps = useSteps(taskId);
  const today = useToday();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  // The screen stays mounted during its closing transition after the task is deleted.
  if (!task) return null;

  const isDone = task.status === 'done';
  const hasSteps = steps.length > 0;

  return (
    <Screen
      layout="list"
      header={
        <TopBar
          trailing={
            <IconButton
              icon="more-horizontal"
              label="More"
              iconSize={24}
              onPress={() => navigation.navigate('TaskActions', { taskId })}
            />
          }
        />
      }
      footer={
        hasSteps &&
        !isDone && (
          <Button
            variant="soft"
            icon="plus"
            label="Add step"
            onPress={() => navigation.navigate('AddStep', { taskId })}
          />
        )
      }
    >
      <Animated.ScrollView ref={scrollRef} contentContainerStyle={styles.content}>
        <View style={styles.heading}>
          <Text variant="overline" color="primary">
            {describeStatus(task, today)}
          </Text>
          <Text
            role="heading"
            variant={isLongTitle(task.title) ? 'title' : 'display'}
            isStruck={isDone}
            style={styles.title}
          >
            {task.title}
          </Text>
          {hasSteps && <StepProgress steps={steps} isTaskDone={isDone} />}
        </View>
        {hasSteps ? (
          <SortableStepList steps={steps} scrollRef={scrollRef} />
        ) : (
          <View style={styles.emptyState}>
            {isDone ? (
              <IllustratedMessage
                illustration="tasks"
                title="Done in one go"
                message="This one needed no steps."
              />
            ) : (
              <NoStepsPrompt taskId={taskId} illustrationHeight={180} />
            )}
          </View>
        )}
      </Animated.ScrollView>
    </Screen>
  );
}

function describeStatus(task: Task, today: LocalDate): string {
  if (task.doneDate) return `Done · ${formatRelativeDate(task.doneDate, today)}`;
  return task.mainForDate === today ? 'Today’s one thing' : 'For another day';
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: 16 },
  heading: { paddingHorizontal: sizes.gutter, paddingBottom: 12 },
  title: { marginTop: 6, marginBottom: 14 },
  emptyState: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: sizes.gutter,
    paddingBottom: 64,
  },
});
