import { useState } from 'react';

import type { StepDraft } from '@/domain/steps';
import { playLightHaptic } from '@/shared/haptics';
import type { RootScreenProps } from '@/shared/navigation/routes';
import { useCloseScreen } from '@/shared/navigation/useCloseScreen';

import { AddStepForm } from '../editors/AddStepForm';
import { useAppendSteps } from '../stepQueries';
import { useTaskSnapshot } from '../taskQueries';
import { SplitFailure } from './SplitFailure';
import { SplitLoading } from './SplitLoading';
import { SplitReview } from './SplitReview';
import { useSplitProposal } from './useSplitProposal';

export function SplitSheet({ route }: RootScreenProps<'Split'>) {
  const { id: taskId, title } = useTaskSnapshot(route.params.taskId);
  const proposal = useSplitProposal(title);
  const closeSheet = useCloseScreen();
  const appendSteps = useAppendSteps();
  // The form opens within this sheet, since replacing one form sheet by another is unreliable on iOS.
  const [isAddingStep, setIsAddingStep] = useState(false);

  const acceptSteps = (drafts: StepDraft[]) => {
    if (!appendSteps({ taskId, drafts, source: 'ai' })) return;
    playLightHaptic();
    closeSheet();
  };

  if (isAddingStep) return <AddStepForm taskId={taskId} />;
  if (proposal.isPending) return <SplitLoading onCancel={closeSheet} />;
  if (proposal.isError) {
    return (
      <SplitFailure
        onAddStep={() => setIsAddingStep(true)}
        onRetry={() => void proposal.refetch()}
      />
    );
  }
  return (
    <SplitReview
      steps={proposal.data}
      onAccept={() => acceptSteps(proposal.data)}
      onDiscard={closeSheet}
    />
  );
}
