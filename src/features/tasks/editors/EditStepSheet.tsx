import { useState } from 'react';

import { useDraftTextField } from '@/shared/hooks/useDraftTextField';
import type { RootScreenProps } from '@/shared/navigation/routes';
import { useCloseScreen } from '@/shared/navigation/useCloseScreen';
import { Button } from '@/shared/ui/Button';
import { ButtonGroup } from '@/shared/ui/ButtonGroup';
import { Sheet } from '@/shared/ui/Sheet';
import { SheetTitle } from '@/shared/ui/SheetTitle';
import { TextField } from '@/shared/ui/TextField';

import { STEP_TITLE_FIELD } from '../fieldOptions';
import { useDeleteStep, useEditStep, useStepSnapshot } from '../stepQueries';
import { MinutesField } from './MinutesField';
import { RestoredDraftNote } from './RestoredDraftNote';
import { StepperRow } from './StepperRow';

export function EditStepSheet({ route }: RootScreenProps<'EditStep'>) {
  const { step, index: initialIndex, stepCount } = useStepSnapshot(route.params.stepId);
  const titleField = useDraftTextField(`step:${step.id}`, {
    ...STEP_TITLE_FIELD,
    initialText: step.title,
  });
  const [minutes, setMinutes] = useState(step.minutes);
  const [index, setIndex] = useState<number>();
  const position = (index ?? initialIndex) + 1;
  const closeSheet = useCloseScreen();
  const editStep = useEditStep();
  const deleteStep = useDeleteStep();

  const handleSave = () => {
    const title = titleField.validateText();
    if (title !== null && editStep({ id: step.id, title, minutes, index })) closeSheet();
  };
  const handleDelete = () => {
    if (deleteStep(step)) closeSheet();
  };

  return (
    <Sheet>
      <SheetTitle title="Edit step" onClose={closeSheet} />
      <TextField label="Step title" field={titleField} onSubmit={handleSave} />
      <RestoredDraftNote field={titleField} storedText={step.title} />
      <MinutesField minutes={minutes} onChange={setMinutes} />
      {stepCount > 1 && (
        <StepperRow
          title="Position"
          label="position"
          value={position}
          valueText={`${position} of ${stepCount}`}
          range={{ min: 1, max: stepCount }}
          onChange={(nextPosition) => setIndex(nextPosition - 1)}
        />
      )}
      <ButtonGroup>
        <Button label="Save" onPress={handleSave} />
        <Button variant="dangerText" label="Delete step" onPress={handleDelete} />
      </ButtonGroup>
    </Sheet>
  );
}
