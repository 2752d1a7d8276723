import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '@/shared/ui/AppIcon';
import { Card } from '@/shared/ui/Card';
import { Divider } from '@/shared/ui/Divider';
import { Icon } from '@/shared/ui/Icon';
import { ListRow } from '@/shared/ui/ListRow';
import { Screen } from '@/shared/ui/Screen';
import { SectionLabel } from '@/shared/ui/SectionLabel';
import { Text } from '@/shared/ui/Text';

import { RedoOnboardingDialog } from './RedoOnboardingDialog';
import { ReminderSettings } from './ReminderSettings';

export function SettingsScreen() {
  const navigation = useNavigation();
  const [isConfirmingRedo, setIsConfirmingRedo] = useState(false);
  const chevron = <Icon name="chevron-right" color="textSecondary" />;

  return (
    <Screen>
      <Text role="heading" variant="display" style={styles.title}>
        Settings
      </Text>
      <SectionLabel>Reminders</SectionLabel>
      <ReminderSettings />
      <SectionLabel>Start over</SectionLabel>
      <Card>
        <ListRow
          icon="rotate-ccw"
          title="Redo onboarding"
          subtitle="Tasks and records stay."
          trailing={chevron}
          onPress={() => setIsConfirmingRedo(true)}
        />
        <Divider />
        <ListRow
          icon="trash-2"
          title="Delete all data"
          isDestructive
          trailing={chevron}
          onPress={() => navigation.navigate('DeleteAllData')}
        />
      </Card>
      <View style={styles.about}>
        <AppIcon />
        <Text variant="captionMedium" color="textSecondary">
          Waddle {Constants.expoConfig?.version}
        </Text>
        <Text variant="caption" color="textSecondary" isCentered>
          Your partner is unofficial fan art of the Dodo from Lewis Carroll’s Alice books.
        </Text>
      </View>
      {isConfirmingRedo && <RedoOnboardingDialog onClose={() => setIsConfirmingRedo(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: 16 },
  about: { alignItems: 'center', alignSelf: 'center', gap: 4, maxWidth: 290, marginTop: 24 },
});
