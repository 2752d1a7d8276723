import { formatCount } from '@/shared/format/counts';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { DividedList } from '@/shared/ui/DividedList';

import { useOnboardingDraft } from './OnboardingDraftProvider';
import { OnboardingPage } from './OnboardingPage';
import type { OnboardingPageProps } from './routes';
import { StarterHabitRow } from './StarterHabitRow';
import type { StarterHabit } from './starterHabits';

export function StarterHabitsPage({ navigation }: OnboardingPageProps) {
  const { starterHabits, wakeTime, updateDraft } = useOnboardingDraft();
  const selectedCount = starterHabits.filter((habit) => habit.isSelected).length;

  const replaceHabit = (changedHabit: StarterHabit) => {
    updateDraft({
      starterHabits: starterHabits.map((habit) =>
        habit.name === changedHabit.name ? changedHabit : habit,
      ),
    });
  };

  return (
    <OnboardingPage
      pageNumber={2}
      title="Any tiny habits?"
      subtitle="Pick a few, or none. Tap an amount to make it even smaller."
      footer={
        <Button
          label={
            selectedCount > 0
              ? `Continue with ${formatCount(selectedCount, 'habit')}`
              : 'Continue without habits'
          }
          onPress={() => navigation.navigate('Reminders')}
        />
      }
    >
      <Card>
        <DividedList>
          {starterHabits.map((habit) => (
            <StarterHabitRow
              key={habit.name}
              habit={habit}
              wakeTime={wakeTime}
              onChange={replaceHabit}
            />
          ))}
        </DividedList>
      </Card>
    </OnboardingPage>
  );
}
