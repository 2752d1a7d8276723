import { StyleSheet, View } from 'react-native';

import { buildHeatmapRows, type HeatmapPeriod, type HeatmapRow } from '@/domain/heatmap';
import type { Habit } from '@/repositories/habits';
import { formatCount } from '@/shared/format/counts';
import { formatDate } from '@/shared/format/dates';
import { Card } from '@/shared/ui/Card';
import { Text } from '@/shared/ui/Text';

import { useHeatmapLogDates } from '../queries';
import { HeatmapGrid } from './HeatmapGrid';

export function HeatmapCard({ habit, period }: { habit: Habit; period: HeatmapPeriod }) {
  const logDates = useHeatmapLogDates(habit.id, period);
  const rows = buildHeatmapRows(period, logDates);
  const totalText = formatCount(logDates.length, 'day');
  const details = habit.archived ? ['Archived', totalText] : [totalText];

  return (
    <Card
      accessible
      role="img"
      aria-label={[habit.name, ...details, ...describeLoggedMonths(rows)].join('. ')}
      tabIndex={0}
      style={styles.card}
    >
      <View style={styles.header}>
        <Text variant="heading" style={styles.name}>
          {habit.name}
        </Text>
        <Text variant="caption" color="textSecondary">
          {details.join(' · ')}
        </Text>
      </View>
      <HeatmapGrid rows={rows} />
    </Card>
  );
}

/** Returns "3 days in March" for each row that has a log. */
function describeLoggedMonths(rows: readonly HeatmapRow[]): string[] {
  return rows
    .filter((row) => row.loggedDays.size > 0)
    .map(
      (row) => `${formatCount(row.loggedDays.size, 'day')} in ${formatDate(row.startDate, 'MMMM')}`,
    );
}

const styles = StyleSheet.create({
  card: { gap: 10, marginBottom: 12, paddingVertical: 16 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  name: { flexShrink: 1 },
});
