import { useIsFocused } from '@react-navigation/native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { radii, sizes } from '@/shared/theme/layout';
import { durationsMs } from '@/shared/theme/motion';
import { createStylesHook } from '@/shared/theme/ThemeProvider';
import { Text } from '@/shared/ui/Text';
import { TextLink } from '@/shared/ui/TextLink';

import { type Toast, useCurrentToast, useShowToast } from './ToastProvider';

/** Renders the current toast in the layout flow, so that it never covers a control. */
export function ToastOutlet() {
  const toast = useCurrentToast();
  return toast && <ToastBar toast={toast} />;
}

function ToastBar({ toast: { message, icon, detail, action } }: { toast: Toast }) {
  const styles = useStyles();
  const showToast = useShowToast();
  if (!useIsFocused()) return null;

  return (
    <Animated.View
      role="alert"
      entering={FadeInDown.duration(durationsMs.short)}
      style={styles.bar}
    >
      {icon}
      <Text variant="bodyMedium" color="inverseText" style={styles.message}>
        {message}
      </Text>
      {detail !== undefined && (
        <Text variant="caption" color="inverseText">
          {detail}
        </Text>
      )}
      {action && (
        <TextLink
          label={action.label}
          variant="label"
          color="inversePrimary"
          onPress={() => {
            showToast(null);
            action.onPress();
          }}
        />
      )}
    </Animated.View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: sizes.button,
    marginHorizontal: sizes.gutter,
    marginVertical: 8,
    paddingHorizontal: 16,
    borderRadius: radii.control,
    backgroundColor: colors.inverseSurface,
  },
  message: { flex: 1, paddingVertical: 12 },
}));
