import type { LocalDate } from '@/domain/dates';
import { useReflections } from '@/features/reflection/queries';
import { formatDate } from '@/shared/format/dates';

import { EmptyState } from './EmptyState';
import { GroupedList } from './GroupedList';
import { ReflectionRow } from './ReflectionRow';

export function ReflectionList({ today }: { today: LocalDate }) {
  const reflections = useReflections();

  if (reflections.rows.length === 0) {
    return (
      <EmptyState
        illustration="reflection"
        title="How your days felt"
        message="Reflect on a day from Home, and you’ll find it here."
      />
    );
  }

  return (
    <GroupedList
      label="Past reflections"
      pagedRows={reflections}
      getRowKey={(reflection) => reflection.date}
      getGroupTitle={(reflection) => formatDate(reflection.date, 'MMMM yyyy')}
      renderRow={(reflection) => <ReflectionRow reflection={reflection} today={today} />}
    />
  );
}
