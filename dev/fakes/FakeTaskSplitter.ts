import type { StepDraft } from '@/domain/steps';
import type { TaskSplitter } from '@/ports/TaskSplitter';

export const SPLITTER_MODES = ['succeed', 'hang', 'fail', 'out-of-range'] as const;
type SplitterMode = (typeof SPLITTER_MODES)[number];

export const FAKE_SPLIT_DELAY_MS = 600;

export const FAKE_STEPS: StepDraft[] = [
  { title: 'Open the document', minutes: 5 },
  { title: 'List the three main points', minutes: 10 },
  { title: 'Draft the first section', minutes: 15 },
  { title: 'Read it through once', minutes: 10 },
];

const OUT_OF_RANGE_STEPS: StepDraft[] = [1, 90, 7.4, 0, 16, 45, -3, 12, 10, 10].map(
  (minutes, index) => ({
    title: `Part ${index + 1}: go through every note, message and spreadsheet that mentions it`,
    minutes,
  }),
);

export class FakeTaskSplitter implements TaskSplitter {
  readonly requests: { title: string; signal: AbortSignal }[] = [];

  constructor(public mode: SplitterMode = 'succeed') {}

  splitTask(title: string, signal: AbortSignal): Promise<StepDraft[]> {
    this.requests.push({ title, signal });
    const { mode } = this;
    return new Promise((resolve, reject) => {
      signal.addEventListener('abort', () => reject(new Error('split request was aborted')));
      if (mode === 'hang') return;
      setTimeout(() => {
        if (mode === 'fail') reject(new Error('FakeTaskSplitter mode is "fail"'));
        else resolve(mode === 'succeed' ? FAKE_STEPS : OUT_OF_RANGE_STEPS);
      }, FAKE_SPLIT_DELAY_MS);
    });
  }
}
