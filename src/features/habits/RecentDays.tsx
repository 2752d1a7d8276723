import { View } from 'react-native';

import { parseLocalDate } from '@/domain/dates';
import type { RecentDay } from '@/domain/streaks';
import { radii } from '@/shared/theme/layout';
import { createStylesHook } from '@/shared/theme/ThemeProvider';
import { Text } from '@/shared/ui/Text';

const WEEKDAY_INITIALS = 'SMTWTFS';

export function RecentDays({ days }: { days: readonly RecentDay[] }) {
  const styles = useStyles();
  const loggedDayCount = days.filter((day) => day.status === 'logged').length;

  return (
    <View
      role="img"
      aria-label={`Done on ${loggedDayCount} of the last ${days.length} days`}
      style={styles.row}
    >
      {days.map(({ date, status }) => (
        <View key={date} aria-hidden style={styles.day}>
          <Text variant="axis" color="textSecondary" allowFontScaling={false}>
            {WEEKDAY_INITIALS[parseLocalDate(date).getDay()]}
          </Text>
          <View style={[styles.dot, styles[status]]} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', gap: 6 },
  day: { alignItems: 'center', gap: 3 },
  dot: { width: 14, height: 14, borderRadius: radii.full },
  logged: { backgroundColor: colors.primary },
  bridged: { borderWidth: 2, borderColor: colors.primary },
  unlogged: { backgroundColor: colors.border },
}));
