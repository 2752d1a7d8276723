import { I18nManager, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { HeatmapRow } from '@/domain/heatmap';
import { formatDate } from '@/shared/format/dates';
import { useTheme } from '@/shared/theme/ThemeProvider';
import { Text } from '@/shared/ui/Text';

const COLUMN_COUNT = 31;
// In viewBox units. A cell is `CELL_RECTANGLE`, enlarged and rounded by its stroke.
const COLUMN_WIDTH = 10;
const ROW_HEIGHT = 13;
const CELL_GAP = 2;
const CORNER_RADIUS = 2.5;
const CELL_RECTANGLE = 'h3v6h-3z';

/** Draws one row of cells for each month. The SVG stretches to the height of the month labels. */
export function HeatmapGrid({ rows }: { rows: readonly HeatmapRow[] }) {
  const { colors } = useTheme();
  const { loggedPath, emptyPath } = buildCellPaths(rows);
  const width = COLUMN_COUNT * COLUMN_WIDTH - CELL_GAP;
  const height = rows.length * ROW_HEIGHT;

  return (
    <View style={styles.grid}>
      <View>
        {rows.map(({ startDate }) => (
          <Text key={startDate} variant="axis" color="textSecondary" maxFontSizeMultiplier={1.3}>
            {formatDate(startDate, 'MMM')}
          </Text>
        ))}
      </View>
      {/* SVG ignores the layout direction, so it is mirrored to keep day 1 beside the labels. */}
      <View testID="heatmap-cells" style={[styles.cells, I18nManager.isRTL && styles.mirrored]}>
        <Svg
          width="100%"
          height="100%"
          viewBox={`0 0 ${width} ${height}`}
          preserveAspectRatio="none"
          strokeWidth={2 * CORNER_RADIUS}
          strokeLinejoin="round"
          style={StyleSheet.absoluteFill}
        >
          <Path testID="empty-cells" d={emptyPath} fill={colors.border} stroke={colors.border} />
          <Path
            testID="logged-cells"
            d={loggedPath}
            fill={colors.primary}
            stroke={colors.primary}
          />
        </Svg>
      </View>
    </View>
  );
}

function buildCellPaths(rows: readonly HeatmapRow[]) {
  let loggedPath = '';
  let emptyPath = '';
  for (const [rowIndex, { dayCount, loggedDays }] of rows.entries()) {
    const y = rowIndex * ROW_HEIGHT + CELL_GAP / 2 + CORNER_RADIUS;
    for (let day = 1; day <= dayCount; day++) {
      const cellPath = `M${(day - 1) * COLUMN_WIDTH + CORNER_RADIUS} ${y}${CELL_RECTANGLE}`;
      if (loggedDays.has(day)) loggedPath += cellPath;
      else emptyPath += cellPath;
    }
  }
  return { loggedPath, emptyPath };
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', gap: 8 },
  cells: { flex: 1, pointerEvents: 'none' },
  mirrored: { transform: [{ scaleX: -1 }] },
});
