import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/shared/ui/Button';
import { ButtonGroup } from '@/shared/ui/ButtonGroup';
import { Illustration } from '@/shared/ui/Illustration';
import { Text } from '@/shared/ui/Text';

export function NoStepsPrompt({
  taskId,
  illustrationHeight,
}: {
  taskId: number;
  illustrationHeight: number;
}) {
  const navigation = useNavigation();
  return (
    <View>
      <Illustration name="split" height={illustrationHeight} />
      <Text color="textSecondary" isCentered style={styles.message}>
        No steps yet. Let’s make it small.
      </Text>
      <ButtonGroup>
        <Button
          icon="auto-awesome"
          label="Split with AI"
          onPress={() => navigation.navigate('Split', { taskId })}
        />
        <Button
          variant="text"
          icon="plus"
          label="Add step"
          onPress={() => navigation.navigate('AddStep', { taskId })}
        />
      </ButtonGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  message: { marginTop: 6, marginBottom: 12 },
});
