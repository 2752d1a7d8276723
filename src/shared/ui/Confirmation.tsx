import { Button, type ButtonVariant } from './Button';
import { ButtonGroup } from './ButtonGroup';
import { SheetTitle } from './SheetTitle';

interface ConfirmationProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  confirmVariant?: ButtonVariant;
  onConfirm: () => void;
  onCancel: () => void;
}

/** A question with two answers, as the content of a `Sheet` or `Dialog`. */
export function Confirmation({
  title,
  message,
  confirmLabel,
  cancelLabel,
  confirmVariant = 'danger',
  onConfirm,
  onCancel,
}: ConfirmationProps) {
  return (
    <>
      <SheetTitle title={title} message={message} />
      <ButtonGroup>
        <Button variant={confirmVariant} label={confirmLabel} onPress={onConfirm} />
        <Button variant="text" label={cancelLabel} onPress={onCancel} />
      </ButtonGroup>
    </>
  );
}
