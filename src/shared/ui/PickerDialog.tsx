import { type ReactNode, useState } from 'react';

import { Button } from './Button';
import { ButtonGroup } from './ButtonGroup';
import { Dialog } from './Dialog';
import { SheetTitle } from './SheetTitle';

interface PickerDialogProps<T> {
  title: string;
  value: T;
  onChange: (value: T) => void;
  renderTrigger: (openPicker: () => void) => ReactNode;
  renderPicker: (draftValue: T, setDraftValue: (value: T) => void) => ReactNode;
}

/** A control that opens a dialog to edit a draft of `value`. "Done" commits the draft. */
export function PickerDialog<T extends string | number>({
  title,
  value,
  onChange,
  renderTrigger,
  renderPicker,
}: PickerDialogProps<T>) {
  const [draftValue, setDraftValue] = useState<T | null>(null);
  const closePicker = () => setDraftValue(null);

  return (
    <>
      {renderTrigger(() => setDraftValue(value))}
      {draftValue !== null && (
        <Dialog label={title} onDismiss={closePicker}>
          <SheetTitle title={title} />
          {renderPicker(draftValue, setDraftValue)}
          <ButtonGroup>
            <Button
              label="Done"
              onPress={() => {
                closePicker();
                onChange(draftValue);
              }}
            />
            <Button variant="text" label="Cancel" onPress={closePicker} />
          </ButtonGroup>
        </Dialog>
      )}
    </>
  );
}
