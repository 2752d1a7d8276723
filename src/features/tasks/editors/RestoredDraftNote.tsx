import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { parseText } from '@/domain/text';
import type { TextFieldState } from '@/shared/hooks/useTextField';
import { Text } from '@/shared/ui/Text';
import { TextLink } from '@/shared/ui/TextLink';

interface RestoredDraftNoteProps {
  field: TextFieldState;
  storedText: string;
}

/** Offers to revert `field` if it opened with a draft that differs from `storedText`. */
export function RestoredDraftNote({ field, storedText }: RestoredDraftNoteProps) {
  const isChanged = parseText(field.text, field.rule).value !== storedText;
  const [wasChangedOnMount] = useState(isChanged);
  if (!wasChangedOnMount || !isChanged) return null;

  return (
    <View style={styles.row}>
      <Text variant="caption" color="accent" style={styles.message}>
        This edit isn’t saved yet.
      </Text>
      <TextLink label="Undo edit" onPress={() => field.setText(storedText)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, marginVertical: -12 },
  message: { flex: 1 },
});
