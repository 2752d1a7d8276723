import type { Database } from '@/db/database';
import type { StepDraft } from '@/domain/steps';
import { listSteps } from '@/repositories/steps';
import { appendSteps, toggleStep } from '@/services/steps';
import { completeTask, createTask, setMainTask } from '@/services/tasks';

interface SampleTask {
  title?: string;
  steps?: readonly StepDraft[];
  doneStepCount?: number;
  isMain?: boolean;
  isDone?: boolean;
}

/** Creates a task at `now` through the services, by default as that date's main task. */
export function seedTask(db: Database, sampleTask: SampleTask = {}, now = new Date()): number {
  const {
    title = 'Write the report',
    steps = [],
    doneStepCount = 0,
    isMain = true,
    isDone,
  } = sampleTask;
  const taskId = createTask(db, title, now).id;
  if (isMain) setMainTask(db, taskId, now);
  if (steps.length > 0) appendSteps(db, { taskId, drafts: steps, source: 'manual' });
  for (const step of listSteps(db, taskId).slice(0, doneStepCount)) toggleStep(db, step.id, now);
  if (isDone) completeTask(db, taskId, now);
  return taskId;
}
