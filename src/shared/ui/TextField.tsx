import { type ReactNode, useState } from 'react';
import { Platform, TextInput, type TextInputProps, View } from 'react-native';

import { useAnnouncement } from '@/shared/hooks/useAnnouncement';
import type { TextFieldState } from '@/shared/hooks/useTextField';
import { radii, sizes } from '@/shared/theme/layout';
import { createStylesHook, useTheme } from '@/shared/theme/ThemeProvider';
import { typography } from '@/shared/theme/typography';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

/** A single-line field shows its counter from this fraction of the limit. */
const COUNTER_THRESHOLD = 0.8;
const BORDER_WIDTH = 2;

interface TextFieldProps extends Pick<
  TextInputProps,
  'placeholder' | 'autoFocus' | 'autoCapitalize' | 'autoCorrect' | 'submitBehavior'
> {
  label: string;
  field: TextFieldState;
  icon?: IconName;
  trailing?: ReactNode;
  /** Called by the keyboard's return key. */
  onSubmit?: () => void;
}

export function TextField({
  label,
  field,
  icon,
  trailing,
  onSubmit,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const { errorMessage, graphemeCount } = field;
  const { isMultiline, maxGraphemeCount } = field.rule;
  const hasError = errorMessage !== undefined;
  const hasCounter = isMultiline || graphemeCount >= maxGraphemeCount * COUNTER_THRESHOLD;
  useAnnouncement(errorMessage);

  return (
    <View style={styles.container}>
      <View
        style={[
          styles.frame,
          isMultiline && styles.multilineFrame,
          isFocused && styles.focusedFrame,
          hasError && styles.invalidFrame,
        ]}
      >
        {icon && <Icon name={icon} color="textSecondary" />}
        <TextInput
          {...inputProps}
          aria-label={label}
          value={field.text}
          onChangeText={field.setText}
          onSubmitEditing={() => onSubmit?.()}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          multiline={isMultiline}
          enterKeyHint={isMultiline ? 'enter' : 'done'}
          autoComplete="off"
          keyboardAppearance={scheme}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          selectionColor={Platform.select({ ios: colors.primary })}
          style={[
            typography.input,
            styles.input,
            isMultiline ? styles.multilineInput : styles.singleLineInput,
          ]}
        />
        {hasCounter && (
          <Text
            variant="caption"
            color={hasError ? 'danger' : 'textSecondary'}
            style={[styles.counter, isMultiline && styles.multilineCounter]}
          >
            {graphemeCount}/{maxGraphemeCount}
          </Text>
        )}
        {trailing}
      </View>
      {hasError && (
        <Text role="alert" variant="caption" color="danger" style={styles.errorMessage}>
          {errorMessage}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { gap: 8 },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: 8,
    paddingStart: 14,
    paddingEnd: 4,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.surfaceMuted,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
  },
  multilineFrame: { flexDirection: 'column', alignItems: 'stretch' },
  focusedFrame: { borderColor: colors.primary, backgroundColor: colors.surface },
  invalidFrame: { borderColor: colors.danger, backgroundColor: colors.surface },
  input: { paddingHorizontal: 0, paddingVertical: 12, color: colors.text },
  singleLineInput: { flex: 1, minWidth: 0, minHeight: sizes.row - 2 * BORDER_WIDTH },
  multilineInput: { minHeight: 88, marginEnd: 10, textAlignVertical: 'top' },
  counter: { marginEnd: 10 },
  multilineCounter: { alignSelf: 'flex-end', marginBottom: 10 },
  errorMessage: { paddingHorizontal: 4 },
}));
