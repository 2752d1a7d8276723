import { StyleSheet, View } from 'react-native';

import { getDayPeriod } from '@/domain/times';
import { HabitChips } from '@/features/habits/HabitChips';
import { ReflectionLink } from '@/features/reflection/ReflectionLink';
import { ReflectionOffer } from '@/features/reflection/ReflectionOffer';
import { useClock, useToday } from '@/shared/hooks/useClock';
import { skyColors } from '@/shared/theme/colors';
import { ArtScreen } from '@/shared/ui/ArtScreen';

import { SceneHeader } from './SceneHeader';
import { SCENES } from './scenes';
import { TasksDoneToday } from './TasksDoneToday';
import { TodayCard } from './TodayCard';

export function HomeScreen() {
  const today = useToday();
  const period = useClock(getDayPeriod);

  return (
    <ArtScreen topColor={skyColors[period]} isArtDark={SCENES[period].isDark}>
      <SceneHeader period={period} today={today} />
      <View style={styles.content}>
        <TodayCard today={today} />
        <TasksDoneToday today={today} />
        <ReflectionOffer />
        <HabitChips today={today} />
        <ReflectionLink />
      </View>
    </ArtScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12, paddingHorizontal: 16 },
});
