import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { formatLongDate } from '@/shared/format/dates';
import { useToday } from '@/shared/hooks/useClock';
import type { RootScreenProps } from '@/shared/navigation/routes';
import { useDiscardGuard } from '@/shared/navigation/useDiscardGuard';
import { useShowToast } from '@/shared/toast/ToastProvider';
import { Button } from '@/shared/ui/Button';
import { Screen } from '@/shared/ui/Screen';
import { ScreenTitle } from '@/shared/ui/ScreenTitle';
import { SectionLabel } from '@/shared/ui/SectionLabel';
import { Text } from '@/shared/ui/Text';
import { TextField } from '@/shared/ui/TextField';
import { TopBar } from '@/shared/ui/TopBar';

import { formatDayName } from './labels';
import { MoodFace } from './MoodFace';
import { MoodPicker } from './MoodPicker';
import { useSaveReflection } from './queries';
import { TagPicker } from './TagPicker';
import { useReflectionForm } from './useReflectionForm';

export function ReflectionScreen({ navigation, route }: RootScreenProps<'Reflection'>) {
  // A second `navigate` replaces the params, but the form keeps the content of its first date.
  const [date] = useState(route.params.date);
  const today = useToday();
  const { mood, setMood, tags, setTags, noteField, hasUnsavedChanges } = useReflectionForm(date);
  const { discardDialog, disableGuard } = useDiscardGuard(hasUnsavedChanges);
  const saveReflection = useSaveReflection();
  const showToast = useShowToast();

  const handleSave = () => {
    // A toast stays visible when the invalid input is scrolled out of view.
    if (mood === null) return showToast({ message: 'Pick a face first.' });
    const note = noteField.validateText();
    if (note === null) return showToast({ message: 'Shorten the note a little first.' });
    if (!saveReflection({ date, mood, tags, note })) return;
    disableGuard();
    navigation.goBack();
    showToast({ message: 'Saved to your archive.', icon: <MoodFace mood={mood} size={30} /> });
  };

  return (
    <Screen
      header={
        <TopBar
          isModal
          trailing={
            <Text
              variant="captionMedium"
              color="textSecondary"
              maxFontSizeMultiplier={1.4}
              style={styles.date}
            >
              {formatLongDate(date)}
            </Text>
          }
        />
      }
      footer={<Button label="Save" onPress={handleSave} />}
    >
      <ScreenTitle
        title={`How was ${formatDayName(date, today)}?`}
        subtitle="A face is enough. The rest is optional."
      />
      <MoodPicker value={mood} onChange={setMood} />
      <SectionLabel>What fits</SectionLabel>
      <TagPicker value={tags} onChange={setTags} />
      <SectionLabel>A short note</SectionLabel>
      <TextField label="Note" placeholder="Anything to remember?" field={noteField} />
      {discardDialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  date: { marginEnd: 12 },
});
