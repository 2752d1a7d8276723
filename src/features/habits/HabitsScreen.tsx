import { FlatList, StyleSheet } from 'react-native';

import { useToday } from '@/shared/hooks/useClock';
import type { RootScreenProps } from '@/shared/navigation/routes';
import { sizes } from '@/shared/theme/layout';
import { Button } from '@/shared/ui/Button';
import { IllustratedMessage } from '@/shared/ui/IllustratedMessage';
import { Screen } from '@/shared/ui/Screen';
import { ScreenTitle } from '@/shared/ui/ScreenTitle';
import { TopBar } from '@/shared/ui/TopBar';

import { ArchivedHabits } from './ArchivedHabits';
import { HabitCard } from './HabitCard';
import { useHabits } from './queries';

export function HabitsScreen({ navigation }: RootScreenProps<'Habits'>) {
  const today = useToday();
  const habits = useHabits();
  const activeHabits = habits.filter((habit) => !habit.archived);
  const archivedHabits = habits.filter((habit) => habit.archived);
  const isEmpty = activeHabits.length === 0;

  return (
    <Screen
      layout="list"
      header={<TopBar />}
      footer={
        <Button
          variant={isEmpty ? 'primary' : 'soft'}
          icon="plus"
          label="New habit"
          onPress={() => navigation.navigate('HabitEditor')}
        />
      }
    >
      <FlatList
        data={activeHabits}
        renderItem={({ item }) => <HabitCard habit={item} today={today} />}
        initialNumToRender={4}
        ListHeaderComponent={
          <ScreenTitle
            title="Small habits"
            subtitle={isEmpty ? undefined : 'One missed day never breaks a streak.'}
          />
        }
        ListEmptyComponent={
          <IllustratedMessage
            illustration="habits"
            title="Start very small"
            message="One glass of water. Two minutes of stretching. Small enough for a bad day."
          />
        }
        ListFooterComponent={<ArchivedHabits habits={archivedHabits} />}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: sizes.gutter, paddingBottom: 8 },
});
