import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import type { LocalDate } from '@/domain/dates';
import type { Habit } from '@/repositories/habits';
import { useFormatTime } from '@/shared/format/useFormatTime';
import type { ColorName } from '@/shared/theme/colors';
import { Card } from '@/shared/ui/Card';
import { Icon, type IconName } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';
import { TextColumn } from '@/shared/ui/TextColumn';
import { Touchable } from '@/shared/ui/Touchable';

import { formatAmount } from './formatAmount';
import { useHabitProgress } from './queries';
import { RecentDays } from './RecentDays';

export function HabitCard({ habit, today }: { habit: Habit; today: LocalDate }) {
  const navigation = useNavigation();
  const formatTime = useFormatTime();
  const { currentStreak, bestStreak, total, recentDays } = useHabitProgress(habit.id, today);
  const isOnce = habit.unitType === 'count' && habit.minAmount === 1;
  const isBridgePending =
    currentStreak > 0 && recentDays.slice(-2).every((day) => day.status === 'unlogged');

  return (
    <Touchable
      accessibilityHint="Edits the habit"
      onPress={() => navigation.navigate('HabitEditor', { habitId: habit.id })}
      style={styles.touchable}
    >
      <Card style={styles.card}>
        <View style={styles.header}>
          <TextColumn>
            <Text variant="heading">{habit.name}</Text>
            <Text variant="caption" color="textSecondary">
              {habit.targetTime
                ? `Around ${formatTime(habit.targetTime)}`
                : `${isOnce ? 'Once' : formatAmount(habit)} is enough`}
            </Text>
          </TextColumn>
          <RecentDays days={recentDays} />
        </View>
        <View style={styles.stats}>
          <Stat
            label="Current streak"
            value={currentStreak}
            icon="local-fire-department"
            color={currentStreak > 0 ? 'accent' : 'textSecondary'}
          />
          <Stat label="Best streak" value={bestStreak} />
          <Stat label="Total days" value={total} />
        </View>
        {isBridgePending && (
          <Text variant="captionMedium" color="primary">
            Rested yesterday. Today keeps it going.
          </Text>
        )}
      </Card>
    </Touchable>
  );
}

interface StatProps {
  label: string;
  value: number;
  icon?: IconName;
  color?: ColorName;
}

function Stat({ label, value, icon, color }: StatProps) {
  return (
    <View role="group" aria-label={`${label} ${value}`} style={styles.stat}>
      <View style={styles.statValue}>
        {icon && <Icon name={icon} color={color} />}
        <Text variant="title" color={color}>
          {value}
        </Text>
      </View>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  touchable: { marginBottom: 12 },
  card: { gap: 12, paddingVertical: 16 },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  stats: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  stat: { flexGrow: 1 },
  statValue: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
