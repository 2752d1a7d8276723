import { StyleSheet, View } from 'react-native';

import { Illustration, type IllustrationName } from './Illustration';
import { Text } from './Text';

interface IllustratedMessageProps {
  illustration: IllustrationName;
  title: string;
  message: string;
  /** Sizes the message for a card or sheet. By default it is centered in the free space. */
  isCompact?: boolean;
}

/** An empty or error state. */
export function IllustratedMessage({
  illustration,
  title,
  message,
  isCompact,
}: IllustratedMessageProps) {
  return (
    <View style={[styles.container, !isCompact && styles.expanded]}>
      <Illustration name={illustration} height={isCompact ? 122 : 180} />
      <Text role="heading" variant="title" isCentered style={styles.title}>
        {title}
      </Text>
      <Text color="textSecondary" isCentered style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: 6 },
  expanded: { flexGrow: 1, justifyContent: 'center', paddingTop: 16, paddingBottom: 48 },
  message: { maxWidth: 330 },
  title: { maxWidth: 290, marginTop: 4 },
});
