import { SectionList, StyleSheet } from 'react-native';

import { useToday } from '@/shared/hooks/useClock';
import { sizes } from '@/shared/theme/layout';
import { Divider } from '@/shared/ui/Divider';
import { IllustratedMessage } from '@/shared/ui/IllustratedMessage';
import { Screen } from '@/shared/ui/Screen';
import { ScreenTitle } from '@/shared/ui/ScreenTitle';
import { SectionLabel } from '@/shared/ui/SectionLabel';
import { TopBar } from '@/shared/ui/TopBar';

import { useTaskSummaries } from '../taskQueries';
import { NewTaskField } from './NewTaskField';
import { TaskRow } from './TaskRow';

export function TaskListScreen() {
  const today = useToday();
  const openTasks = useTaskSummaries('open');
  const doneTasks = useTaskSummaries('done');
  const sections = [
    { key: 'Open', data: openTasks.rows },
    { key: 'Done', data: openTasks.hasNextPage ? [] : doneTasks.rows },
  ].filter((section) => section.data.length > 0);

  return (
    <Screen layout="list" header={<TopBar />}>
      <SectionList
        sections={sections}
        renderItem={({ item }) => <TaskRow task={item} today={today} />}
        renderSectionHeader={({ section }) => <SectionLabel>{section.key}</SectionLabel>}
        stickySectionHeadersEnabled={false}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={
          <>
            <ScreenTitle title="Pick one thing" subtitle="The others will wait here." />
            <NewTaskField />
          </>
        }
        ListEmptyComponent={
          <IllustratedMessage
            illustration="tasks"
            title="Nothing is waiting"
            message="Park a task here, and it’s off your mind."
          />
        }
        onEndReached={openTasks.hasNextPage ? openTasks.loadNextPage : doneTasks.loadNextPage}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: sizes.gutter, paddingBottom: 16 },
});
