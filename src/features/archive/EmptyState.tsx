import type { ComponentProps } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { sizes } from '@/shared/theme/layout';
import { IllustratedMessage } from '@/shared/ui/IllustratedMessage';

/** An `IllustratedMessage` that scrolls when a large font size makes it overflow. */
export function EmptyState(props: ComponentProps<typeof IllustratedMessage>) {
  return (
    <ScrollView tabIndex={0} alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <IllustratedMessage {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignSelf: 'center', maxWidth: 320, paddingHorizontal: sizes.gutter },
});
