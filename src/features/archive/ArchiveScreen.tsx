import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SelectedTabOnly } from '@/shared/navigation/SelectedTabOnly';
import { sizes } from '@/shared/theme/layout';
import { Screen } from '@/shared/ui/Screen';
import { ScreenTitle } from '@/shared/ui/ScreenTitle';

import { ArchiveContent, type Segment } from './ArchiveContent';

export function ArchiveScreen() {
  const [selectedSegment, setSelectedSegment] = useState<Segment | null>(null);

  return (
    <Screen layout="list">
      <View style={styles.title}>
        <ScreenTitle title="Archive" />
      </View>
      <SelectedTabOnly>
        <ArchiveContent selectedSegment={selectedSegment} onSelect={setSelectedSegment} />
      </SelectedTabOnly>
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: sizes.gutter, paddingTop: 16 },
});
