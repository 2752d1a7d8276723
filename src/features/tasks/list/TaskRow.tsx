import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import type { LocalDate } from '@/domain/dates';
import type { TaskSummary } from '@/repositories/tasks';
import { formatRelativeDate } from '@/shared/format/dates';
import { useCloseScreen } from '@/shared/navigation/useCloseScreen';
import { radii, sizes } from '@/shared/theme/layout';
import { createStylesHook } from '@/shared/theme/ThemeProvider';
import { Icon } from '@/shared/ui/Icon';
import { IconButton } from '@/shared/ui/IconButton';
import { Text } from '@/shared/ui/Text';
import { TextColumn } from '@/shared/ui/TextColumn';
import { Touchable } from '@/shared/ui/Touchable';

import { formatStepCounts } from '../formatStepCounts';
import { useSetMainTask } from '../taskQueries';

export function TaskRow({ task, today }: { task: TaskSummary; today: LocalDate }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const isDone = task.status === 'done';
  const caption = task.doneDate
    ? formatRelativeDate(task.doneDate, today)
    : formatStepCounts(task.doneStepCount, task.stepCount);

  return (
    <View style={styles.row}>
      <TextColumn>
        <Touchable
          aria-label={`${isDone ? 'Done: ' : ''}${task.title}, ${caption}`}
          onPress={() => navigation.navigate('TaskDetail', { taskId: task.id })}
          style={styles.texts}
        >
          <Text variant={isDone ? 'body' : 'bodyMedium'} isStruck={isDone}>
            {task.title}
          </Text>
          <Text variant="caption" color="textSecondary">
            {caption}
          </Text>
        </Touchable>
      </TextColumn>
      <View style={styles.row}>
        {!isDone && (task.mainForDate === today ? <TodayBadge /> : <DoTodayButton task={task} />)}
        <IconButton
          icon="more-horizontal"
          label={`More for ${task.title}`}
          color="textSecondary"
          onPress={() => navigation.navigate('TaskActions', { taskId: task.id })}
          style={styles.moreButton}
        />
      </View>
    </View>
  );
}

function TodayBadge() {
  const styles = useStyles();
  return (
    <View style={[styles.pill, styles.todayPill]}>
      <Icon name="sun" size={16} color="primary" />
      <Text variant="captionMedium" color="primary" maxFontSizeMultiplier={1.3}>
        Today
      </Text>
    </View>
  );
}

function DoTodayButton({ task }: { task: TaskSummary }) {
  const styles = useStyles();
  const closeScreen = useCloseScreen();
  const setMainTask = useSetMainTask();

  const handlePress = () => {
    if (setMainTask(task.id)) closeScreen();
  };

  return (
    <Touchable
      aria-label={`Do today: ${task.title}`}
      onPress={handlePress}
      style={styles.pillButton}
    >
      <View style={styles.pill}>
        <Text variant="captionMedium" maxFontSizeMultiplier={1.3}>
          Do today
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', alignItems: 'center' },
  texts: { paddingVertical: 13, paddingEnd: 12 },
  moreButton: { marginEnd: -12 },
  pillButton: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    height: 36,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
  todayPill: { borderColor: colors.primarySoft, backgroundColor: colors.primarySoft },
}));
