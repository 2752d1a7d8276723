import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { DEFAULT_STEP_MINUTES, type StepDraft } from '@/domain/steps';
import { useDraftTextField } from '@/shared/hooks/useDraftTextField';
import { useCloseScreen } from '@/shared/navigation/useCloseScreen';
import { sizes } from '@/shared/theme/layout';
import { Button } from '@/shared/ui/Button';
import { Chip } from '@/shared/ui/Chip';
import { Sheet } from '@/shared/ui/Sheet';
import { SheetTitle } from '@/shared/ui/SheetTitle';
import { TextField } from '@/shared/ui/TextField';

import { STEP_TITLE_FIELD } from '../fieldOptions';
import { useAppendSteps } from '../stepQueries';
import { MinutesField } from './MinutesField';

const SUGGESTED_STEPS: StepDraft[] = [
  { title: 'Open it and look', minutes: 5 },
  { title: 'Gather what I need', minutes: 5 },
  { title: 'Do the easiest part', minutes: 10 },
  { title: 'Ask someone for help', minutes: 5 },
];

export function AddStepForm({ taskId }: { taskId: number }) {
  const closeSheet = useCloseScreen();
  const titleField = useDraftTextField(`newStep:${taskId}`, STEP_TITLE_FIELD);
  const [minutes, setMinutes] = useState(DEFAULT_STEP_MINUTES);
  const appendSteps = useAppendSteps();

  const applySuggestion = (suggestion: StepDraft) => {
    titleField.setText(suggestion.title);
    setMinutes(suggestion.minutes);
  };
  const handleSave = () => {
    const title = titleField.validateText();
    if (title === null) return;
    if (!appendSteps({ taskId, drafts: [{ title, minutes }], source: 'manual' })) return;
    titleField.setText('');
    closeSheet();
  };

  return (
    <Sheet>
      <SheetTitle title="Add step" onClose={closeSheet} />
      <TextField
        label="Step title"
        placeholder="What’s the smallest next move?"
        field={titleField}
        autoFocus
        onSubmit={handleSave}
      />
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        style={styles.suggestions}
        contentContainerStyle={styles.suggestionsContent}
      >
        {SUGGESTED_STEPS.map((suggestion) => (
          <Chip
            key={suggestion.title}
            label={suggestion.title}
            onPress={() => applySuggestion(suggestion)}
          />
        ))}
      </ScrollView>
      <MinutesField minutes={minutes} onChange={setMinutes} />
      <Button label="Add step" onPress={handleSave} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  suggestions: { marginHorizontal: -sizes.gutter },
  suggestionsContent: { gap: 8, paddingHorizontal: sizes.gutter },
});
