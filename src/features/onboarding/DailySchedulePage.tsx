import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { Divider } from '@/shared/ui/Divider';
import { IconTile } from '@/shared/ui/IconTile';
import { ListRow } from '@/shared/ui/ListRow';
import { TimeField } from '@/shared/ui/TimeField';

import { useOnboardingDraft } from './OnboardingDraftProvider';
import { OnboardingPage } from './OnboardingPage';
import type { OnboardingPageProps } from './routes';

export function DailySchedulePage({ navigation }: OnboardingPageProps) {
  const { wakeTime, bedTime, updateDraft } = useOnboardingDraft();

  return (
    <OnboardingPage
      pageNumber={1}
      illustration="dailySchedule"
      title="When does your day start and end?"
      subtitle="We’ll nudge you in the morning and check in an hour before bed."
      footer={<Button label="Continue" onPress={() => navigation.navigate('StarterHabits')} />}
    >
      <Card>
        <ListRow
          title="Wake time"
          leading={<IconTile icon="sunrise" color="accent" backgroundColor="accentSoft" />}
          trailing={
            <TimeField
              label="Wake time"
              value={wakeTime}
              onChange={(time) => updateDraft({ wakeTime: time })}
            />
          }
        />
        <Divider />
        <ListRow
          title="Bedtime"
          leading={<IconTile icon="moon" color="primary" backgroundColor="primarySoft" />}
          trailing={
            <TimeField
              label="Bedtime"
              value={bedTime}
              onChange={(time) => updateDraft({ bedTime: time })}
            />
          }
        />
      </Card>
    </OnboardingPage>
  );
}
