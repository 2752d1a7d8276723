import { StyleSheet, View } from 'react-native';

import { REFLECTION_TAGS, type ReflectionTag } from '@/domain/reflection';
import { playSelectionHaptic } from '@/shared/haptics';
import { Chip } from '@/shared/ui/Chip';
import { Icon } from '@/shared/ui/Icon';

import { TAG_LABELS } from './labels';

interface TagPickerProps {
  value: ReflectionTag[];
  onChange: (tags: ReflectionTag[]) => void;
}

export function TagPicker({ value, onChange }: TagPickerProps) {
  return (
    <View style={styles.options}>
      {REFLECTION_TAGS.map((tag) => {
        const isSelected = value.includes(tag);
        return (
          <Chip
            key={tag}
            role="checkbox"
            aria-checked={isSelected}
            label={TAG_LABELS[tag]}
            leading={
              <Icon
                name={isSelected ? 'check' : 'plus'}
                size={16}
                color={isSelected ? 'primary' : 'outline'}
              />
            }
            isSelected={isSelected}
            onPress={() => {
              playSelectionHaptic();
              onChange(isSelected ? value.filter((other) => other !== tag) : [...value, tag]);
            }}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
