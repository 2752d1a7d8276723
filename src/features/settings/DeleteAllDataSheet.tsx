import { StyleSheet, View } from 'react-native';

import { usePartner } from '@/features/partner/queries';
import { useTextField } from '@/shared/hooks/useTextField';
import { useCloseScreen } from '@/shared/navigation/useCloseScreen';
import { Button } from '@/shared/ui/Button';
import { ButtonGroup } from '@/shared/ui/ButtonGroup';
import { Sheet } from '@/shared/ui/Sheet';
import { SheetTitle } from '@/shared/ui/SheetTitle';
import { Text } from '@/shared/ui/Text';
import { TextField } from '@/shared/ui/TextField';

import { useDeleteAllData } from './queries';

const CONFIRMATION_WORD = 'delete';
const FIELD_LABEL = `Type “${CONFIRMATION_WORD}” to confirm`;

export function DeleteAllDataSheet() {
  const partner = usePartner();
  const wordField = useTextField({
    rule: { fieldName: 'confirmation word', maxGraphemeCount: 40 },
    pluralNoun: 'Answers',
  });
  const closeSheet = useCloseScreen();
  const deleteAllData = useDeleteAllData();
  const isConfirmed = wordField.text.trim().toLowerCase() === CONFIRMATION_WORD;

  return (
    <Sheet>
      <SheetTitle
        title="Delete all data?"
        message={
          partner
            ? `Your tasks, habits, reflections, coins and ${partner.name} will be gone for good.`
            : 'Your tasks, habits, reflections and coins will be gone for good.'
        }
      />
      <View style={styles.field}>
        <Text variant="captionMedium">{FIELD_LABEL}</Text>
        <TextField
          label={FIELD_LABEL}
          field={wordField}
          autoCapitalize="none"
          autoCorrect={false}
        />
      </View>
      <ButtonGroup>
        <Button
          variant="danger"
          label="Delete all data"
          isDisabled={!isConfirmed}
          onPress={deleteAllData}
        />
        <Button variant="text" label="Keep my data" onPress={closeSheet} />
      </ButtonGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  field: { gap: 8 },
});
