import { StyleSheet, View } from 'react-native';

import { PARTNER_NAME_RULE } from '@/domain/partner';
import { playSuccessHaptic } from '@/shared/haptics';
import { useTextField } from '@/shared/hooks/useTextField';
import { Button } from '@/shared/ui/Button';
import { Screen } from '@/shared/ui/Screen';
import { ScreenTitle } from '@/shared/ui/ScreenTitle';
import { TextField } from '@/shared/ui/TextField';

import { useReceiveEgg } from './queries';
import { StagePortrait } from './StagePortrait';

export function NamingScreen() {
  const receiveEgg = useReceiveEgg();
  const nameField = useTextField({
    rule: PARTNER_NAME_RULE,
    pluralNoun: 'Names',
    blankMessage: 'Give them a name first.',
  });

  const handleSave = () => {
    const name = nameField.validateText();
    if (name !== null && receiveEgg(name)) playSuccessHaptic();
  };

  return (
    <Screen footer={<Button label="That’s the one" onPress={handleSave} />}>
      <View style={styles.portrait}>
        <StagePortrait stage="egg" heightFraction={0.2} />
      </View>
      <ScreenTitle isCentered title="What’s their name?" />
      <TextField
        label="Name"
        placeholder="Mochi, Pip, Biscuit…"
        field={nameField}
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        submitBehavior="submit"
        onSubmit={handleSave}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  portrait: { paddingTop: 24, paddingBottom: 20 },
});
