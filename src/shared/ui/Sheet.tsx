import type { PropsWithChildren, ReactNode } from 'react';
import { Platform, ScrollView, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, sizes } from '@/shared/theme/layout';
import { createStylesHook } from '@/shared/theme/ThemeProvider';
import { ToastOutlet } from '@/shared/toast/ToastOutlet';

const MIN_TOP_MARGIN = 16;

/**
 * The content of a sheet route. The platform fits the sheet to this view and lifts it above the
 * keyboard; `children` scroll above `footer` when they exceed the remaining height.
 */
export function Sheet({ footer, children }: PropsWithChildren<{ footer?: ReactNode }>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const keyboardHeight = useKeyboardState((state) => state.height);
  // iOS adds the bottom inset itself. Android expects it even while the keyboard is open.
  const paddingBottom = Platform.OS === 'ios' ? 0 : insets.bottom;
  const bottomClearance = Math.max(keyboardHeight, insets.bottom - paddingBottom);
  const maxHeight = frame.height - insets.top - MIN_TOP_MARGIN - bottomClearance;

  return (
    // Not collapsable: iOS stretches a scroll view that is the sheet's direct or first child.
    <View collapsable={false} style={{ maxHeight, paddingBottom }}>
      <View style={styles.handle} />
      <ScrollView
        nestedScrollEnabled
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      <ToastOutlet />
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginTop: 10,
    marginBottom: 4,
    borderRadius: radii.full,
    backgroundColor: colors.border,
  },
  footer: { paddingHorizontal: sizes.gutter, paddingTop: 4, paddingBottom: 12 },
  content: { gap: 16, paddingHorizontal: sizes.gutter, paddingVertical: 12 },
}));
