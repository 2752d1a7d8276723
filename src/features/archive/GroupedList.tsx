import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import type { PagedRows } from '@/shared/data/usePagedDatabaseQuery';
import { sizes } from '@/shared/theme/layout';
import { Divider } from '@/shared/ui/Divider';
import { SectionLabel } from '@/shared/ui/SectionLabel';

/** About one screen of rows. */
const INITIAL_ROW_COUNT = 7;

interface GroupedListProps<Row> {
  label: string;
  pagedRows: PagedRows<Row>;
  getRowKey: (row: Row) => string;
  getGroupTitle: (row: Row) => string;
  renderRow: (row: Row) => ReactNode;
}

/** A virtualized, paged list with a heading above each run of rows that share a group title. */
export function GroupedList<Row>({
  label,
  pagedRows: { rows, loadNextPage },
  getRowKey,
  getGroupTitle,
  renderRow,
}: GroupedListProps<Row>) {
  return (
    <FlatList
      role="group"
      aria-label={label}
      data={rows}
      keyExtractor={getRowKey}
      renderItem={({ item, index }) => {
        const title = getGroupTitle(item);
        const previousRow = rows[index - 1];
        const isGroupStart = !previousRow || getGroupTitle(previousRow) !== title;
        return (
          <>
            {isGroupStart ? <SectionLabel>{title}</SectionLabel> : <Divider />}
            {renderRow(item)}
          </>
        );
      }}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={7}
      onEndReached={loadNextPage}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: sizes.gutter, paddingBottom: 16 },
});
