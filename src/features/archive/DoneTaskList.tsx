import type { LocalDate } from '@/domain/dates';
import { DoneTaskRow } from '@/features/tasks/DoneTaskRow';
import { useTaskSummaries } from '@/features/tasks/taskQueries';
import { formatCount } from '@/shared/format/counts';
import { formatRelativeDate } from '@/shared/format/dates';

import { EmptyState } from './EmptyState';
import { GroupedList } from './GroupedList';

export function DoneTaskList({ today }: { today: LocalDate }) {
  const doneTasks = useTaskSummaries('done');

  if (doneTasks.rows.length === 0) {
    return (
      <EmptyState
        illustration="tasks"
        title="One thing at a time"
        message="Each task you finish is kept here, however small."
      />
    );
  }

  return (
    <GroupedList
      label="Completed tasks"
      pagedRows={doneTasks}
      getRowKey={(task) => String(task.id)}
      getGroupTitle={(task) => formatRelativeDate(task.doneDate ?? today, today)}
      renderRow={(task) => (
        <DoneTaskRow
          task={task}
          caption={task.stepCount > 0 ? formatCount(task.stepCount, 'step') : undefined}
        />
      )}
    />
  );
}
