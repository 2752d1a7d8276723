import { StyleSheet, View } from 'react-native';

import type { HeatmapPeriod } from '@/domain/heatmap';
import { formatDate } from '@/shared/format/dates';
import { useAnnouncement } from '@/shared/hooks/useAnnouncement';
import { IconButton } from '@/shared/ui/IconButton';
import { Text } from '@/shared/ui/Text';

interface PeriodPagerProps {
  period: HeatmapPeriod;
  hasEarlierPeriod: boolean;
  hasLaterPeriod: boolean;
  onShowEarlier: () => void;
  onShowLater: () => void;
}

export function PeriodPager({
  period,
  hasEarlierPeriod,
  hasLaterPeriod,
  onShowEarlier,
  onShowLater,
}: PeriodPagerProps) {
  const title = `${formatDate(period.startDate, 'MMM yyyy')} – ${formatDate(period.endDate, 'MMM yyyy')}`;
  useAnnouncement(title);

  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-left"
        label="Previous year"
        iconSize={24}
        isDisabled={!hasEarlierPeriod}
        onPress={onShowEarlier}
      />
      <Text
        role="heading"
        variant="bodyMedium"
        isCentered
        maxFontSizeMultiplier={1.4}
        style={styles.title}
      >
        {title}
      </Text>
      <IconButton
        icon="chevron-right"
        label="Next year"
        iconSize={24}
        isDisabled={!hasLaterPeriod}
        onPress={onShowLater}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 8, paddingBottom: 4 },
  title: { flex: 1 },
});
