import type { StepDraft } from '@/domain/steps';

export interface TaskSplitter {
  /**
   * Proposes steps for `title`, without normalizing them. Rejects on any failure, and as soon as
   * `signal` aborts.
   */
  splitTask(title: string, signal: AbortSignal): Promise<StepDraft[]>;
}
