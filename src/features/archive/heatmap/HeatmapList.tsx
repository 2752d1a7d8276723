import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import type { LocalDate } from '@/domain/dates';
import { getHeatmapPeriod } from '@/domain/heatmap';
import { sizes } from '@/shared/theme/layout';

import { EmptyState } from '../EmptyState';
import { useHeatmapHabits } from '../queries';
import { HeatmapCard } from './HeatmapCard';
import { PeriodPager } from './PeriodPager';

/** About one screen of cards. */
const CARD_BATCH_SIZE = 3;

interface HeatmapListProps {
  today: LocalDate;
  firstLogDate: LocalDate | null;
}

export function HeatmapList({ today, firstLogDate }: HeatmapListProps) {
  const habits = useHeatmapHabits();
  const [pageIndex, setPageIndex] = useState(0);
  const period = getHeatmapPeriod(today, pageIndex);

  if (firstLogDate === null) {
    return (
      <EmptyState
        illustration="habits"
        title="Small habits add up"
        message="Check off a habit on Home, and its year starts to fill in."
      />
    );
  }

  return (
    <>
      <PeriodPager
        period={period}
        hasEarlierPeriod={firstLogDate < period.startDate}
        hasLaterPeriod={pageIndex > 0}
        onShowEarlier={() => setPageIndex(pageIndex + 1)}
        onShowLater={() => setPageIndex(pageIndex - 1)}
      />
      <FlatList
        data={habits}
        renderItem={({ item }) => <HeatmapCard habit={item} period={period} />}
        initialNumToRender={CARD_BATCH_SIZE}
        maxToRenderPerBatch={CARD_BATCH_SIZE}
        windowSize={3}
        contentContainerStyle={styles.content}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: sizes.gutter, paddingBottom: 4 },
});
