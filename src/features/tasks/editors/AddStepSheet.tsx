import type { RootScreenProps } from '@/shared/navigation/routes';

import { AddStepForm } from './AddStepForm';

export function AddStepSheet({ route }: RootScreenProps<'AddStep'>) {
  return <AddStepForm taskId={route.params.taskId} />;
}
