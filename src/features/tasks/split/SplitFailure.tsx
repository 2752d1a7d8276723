import { useAnnouncement } from '@/shared/hooks/useAnnouncement';
import { Button } from '@/shared/ui/Button';
import { ButtonGroup } from '@/shared/ui/ButtonGroup';
import { IllustratedMessage } from '@/shared/ui/IllustratedMessage';
import { Sheet } from '@/shared/ui/Sheet';

const FAILURE_MESSAGE = "Couldn't split now, add steps yourself";

interface SplitFailureProps {
  onAddStep: () => void;
  onRetry: () => void;
}

export function SplitFailure({ onAddStep, onRetry }: SplitFailureProps) {
  useAnnouncement(FAILURE_MESSAGE);
  return (
    <Sheet>
      <IllustratedMessage
        isCompact
        illustration="error"
        title={FAILURE_MESSAGE.replace(', ', ',\n')}
        message="One tiny step is enough to begin."
      />
      <ButtonGroup>
        <Button icon="plus" label="Add step" onPress={onAddStep} />
        <Button variant="text" label="Try again" onPress={onRetry} />
      </ButtonGroup>
    </Sheet>
  );
}
