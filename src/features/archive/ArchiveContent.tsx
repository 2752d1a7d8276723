import { StyleSheet, View } from 'react-native';

import { useToday } from '@/shared/hooks/useClock';
import { sizes } from '@/shared/theme/layout';
import { SegmentedControl } from '@/shared/ui/SegmentedControl';

import { DoneTaskList } from './DoneTaskList';
import { EmptyState } from './EmptyState';
import { HeatmapList } from './heatmap/HeatmapList';
import { useFirstLogDate, useHasDoneTasks, useHasReflections } from './queries';
import { ReflectionList } from './ReflectionList';

const SEGMENTS = [
  { value: 'habits', label: 'Habits' },
  { value: 'tasks', label: 'Tasks' },
  { value: 'reflections', label: 'Reflections' },
] as const;

export type Segment = (typeof SEGMENTS)[number]['value'];

interface ArchiveContentProps {
  /** Null selects the first segment that has a record. */
  selectedSegment: Segment | null;
  onSelect: (segment: Segment) => void;
}

export function ArchiveContent({ selectedSegment, onSelect }: ArchiveContentProps) {
  const today = useToday();
  const firstLogDate = useFirstLogDate(today);
  const hasRecord: Record<Segment, boolean> = {
    habits: firstLogDate !== null,
    tasks: useHasDoneTasks(),
    reflections: useHasReflections(),
  };
  const defaultSegment = SEGMENTS.find(({ value }) => hasRecord[value])?.value;

  if (!defaultSegment) {
    return (
      <EmptyState
        illustration="archive"
        title="Your record will grow here."
        message="Finished tasks, habits and reflections all leave a mark."
      />
    );
  }

  const segment = selectedSegment ?? defaultSegment;
  return (
    <>
      <View style={styles.segments}>
        <SegmentedControl label="Records" segments={SEGMENTS} value={segment} onChange={onSelect} />
      </View>
      {segment === 'habits' && <HeatmapList today={today} firstLogDate={firstLogDate} />}
      {segment === 'tasks' && <DoneTaskList today={today} />}
      {segment === 'reflections' && <ReflectionList today={today} />}
    </>
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: sizes.gutter, paddingBottom: 4 },
});
