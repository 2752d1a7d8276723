import { normalizeSteps, SPLIT_TIMEOUT_MS } from '@/domain/split';
import type { StepDraft } from '@/domain/steps';
import type { TaskSplitter } from '@/ports/TaskSplitter';

/**
 * Returns normalized steps for `title`, without storing them. Rejects when `splitter` fails, its
 * reply is unusable, `signal` aborts, or `SPLIT_TIMEOUT_MS` elapses.
 */
export async function proposeSteps(
  splitter: TaskSplitter,
  title: string,
  signal: AbortSignal,
): Promise<StepDraft[]> {
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  const timeoutId = setTimeout(abortRequest, SPLIT_TIMEOUT_MS);
  signal.addEventListener('abort', abortRequest);
  try {
    const proposedSteps = await splitter.splitTask(title, controller.signal);
    const steps = normalizeSteps(proposedSteps);
    if (!steps) throw new Error(`too few of the ${proposedSteps.length} proposed steps are usable`);
    return steps;
  } finally {
    clearTimeout(timeoutId);
  }
}
