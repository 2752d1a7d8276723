import { StyleSheet, View } from 'react-native';

import type { Stage } from '@/domain/partner';
import { Button } from '@/shared/ui/Button';
import { Screen } from '@/shared/ui/Screen';
import { ScreenTitle } from '@/shared/ui/ScreenTitle';

import { StagePortrait } from './StagePortrait';

interface PortraitScreenProps {
  stage: Stage;
  title: string;
  message: string;
  buttonLabel: string;
  onPress: () => void;
}

/** Introduces a stage with its portrait, a message and one button. */
export function PortraitScreen({
  stage,
  title,
  message,
  buttonLabel,
  onPress,
}: PortraitScreenProps) {
  return (
    <Screen footer={<Button label={buttonLabel} onPress={onPress} />}>
      <View style={styles.content}>
        <StagePortrait stage={stage} />
        <ScreenTitle isCentered title={title} subtitle={message} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: 32, paddingTop: 16 },
});
