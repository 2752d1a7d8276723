import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { MORNING_REMINDER_TEXT } from '@/domain/reminders';
import { useIsOnboarded, useNotificationsEnabled } from '@/features/profile/queries';
import { RemindersOffNote } from '@/features/reminders/RemindersOffNote';
import { useNotificationPermission } from '@/features/reminders/useNotificationPermission';
import { shadows } from '@/shared/theme/layout';
import { AppIcon } from '@/shared/ui/AppIcon';
import { Button } from '@/shared/ui/Button';
import { ButtonGroup } from '@/shared/ui/ButtonGroup';
import { Card } from '@/shared/ui/Card';
import { ListRow } from '@/shared/ui/ListRow';

import { useOnboardingDraft } from './OnboardingDraftProvider';
import { OnboardingPage } from './OnboardingPage';
import { useCompleteOnboarding } from './queries';
import type { OnboardingPageProps } from './routes';
import { toHabitDraft } from './starterHabits';

export function RemindersPage({ navigation }: OnboardingPageProps) {
  const { wakeTime, bedTime, starterHabits } = useOnboardingDraft();
  const isRedo = useIsOnboarded();
  const [wereRemindersOn] = useState(useNotificationsEnabled());
  const { requestPermission } = useNotificationPermission();
  const completeOnboarding = useCompleteOnboarding();
  const [isDenied, setIsDenied] = useState(false);

  const finishOnboarding = (notificationsEnabled: boolean) => {
    const habits = starterHabits
      .filter((habit) => habit.isSelected)
      .map((habit) => toHabitDraft(habit, wakeTime));
    const isSaved = completeOnboarding({ wakeTime, bedTime, habits, notificationsEnabled });
    // After the first onboarding, the root navigator switches to the tabs by itself.
    if (isSaved && isRedo) navigation.popTo('Tabs', { screen: 'Home' });
  };
  const handleTurnOn = async () => {
    if (await requestPermission()) finishOnboarding(true);
    else setIsDenied(true);
  };

  return (
    <OnboardingPage
      pageNumber={3}
      illustration="reminders"
      title="A gentle nudge?"
      subtitle="One in the morning, one in the evening, and any you add to a habit."
      footer={
        isDenied ? (
          <Button label="Continue" onPress={() => finishOnboarding(false)} />
        ) : (
          <ButtonGroup>
            <Button
              label={wereRemindersOn ? 'Keep reminders' : 'Turn on reminders'}
              onPress={handleTurnOn}
            />
            <Button
              variant="text"
              label={wereRemindersOn ? 'Turn them off' : 'Not now'}
              onPress={() => finishOnboarding(false)}
            />
          </ButtonGroup>
        )
      }
    >
      <Card style={styles.card}>
        {isDenied ? (
          <RemindersOffNote advice="That’s fine. You can turn them on in Settings." />
        ) : (
          <ListRow
            leading={<AppIcon />}
            title={MORNING_REMINDER_TEXT.title}
            subtitle={MORNING_REMINDER_TEXT.body}
          />
        )}
      </Card>
    </OnboardingPage>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 4, boxShadow: shadows.card },
});
