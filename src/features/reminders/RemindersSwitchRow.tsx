import { useRef } from 'react';

import { useNotificationsEnabled, useUpdateProfile } from '@/features/profile/queries';
import { useAdapters } from '@/shared/hooks/useAdapters';
import { useOnForeground } from '@/shared/hooks/useOnForeground';
import { ListRow } from '@/shared/ui/ListRow';
import { Switch } from '@/shared/ui/Switch';
import { TextLink } from '@/shared/ui/TextLink';

import { RemindersOffNote } from './RemindersOffNote';
import { useNotificationPermission } from './useNotificationPermission';
import { useReportNotifierError } from './useReportNotifierError';

export function RemindersSwitchRow() {
  const { notifier } = useAdapters();
  const isEnabled = useNotificationsEnabled();
  const { isBlocked, recheckPermission, requestPermission } = useNotificationPermission();
  const updateProfile = useUpdateProfile();
  const reportError = useReportNotifierError();
  const hasFollowedLinkRef = useRef(false);

  const handleSwitch = async (isOn: boolean) => {
    updateProfile({ notificationsEnabled: isOn && (await requestPermission()) });
  };
  const openSystemSettings = () => {
    hasFollowedLinkRef.current = true;
    notifier.openSystemSettings().catch(reportError);
  };

  useOnForeground(async () => {
    const isGranted = await recheckPermission();
    if (isGranted && hasFollowedLinkRef.current) updateProfile({ notificationsEnabled: true });
    hasFollowedLinkRef.current = false;
  });

  if (isBlocked) {
    return (
      <RemindersOffNote
        advice="Allow them in your phone’s settings."
        trailing={
          <TextLink
            label="Open"
            accessibilityLabel="Open phone settings"
            variant="bodyMedium"
            onPress={openSystemSettings}
          />
        }
      />
    );
  }
  return (
    <ListRow
      icon={isEnabled ? 'bell' : 'bell-off'}
      title={isEnabled ? 'Reminders' : 'Reminders are off'}
      trailing={<Switch label="Reminders" isOn={isEnabled} onChange={handleSwitch} />}
    />
  );
}
