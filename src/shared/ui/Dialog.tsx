import type { PropsWithChildren } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, sizes } from '@/shared/theme/layout';
import { createStylesHook } from '@/shared/theme/ThemeProvider';

interface DialogProps extends PropsWithChildren {
  label: string;
  /** Called by a tap on the scrim, Android's back button and VoiceOver's escape gesture. */
  onDismiss: () => void;
}

/** A bottom modal for a short question that needs no keyboard. It is visible while mounted. */
export function Dialog({ label, onDismiss, children }: DialogProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onDismiss}
    >
      {/* On Android a modal is outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.scrim}>
        <Pressable aria-hidden tabIndex={-1} onPress={onDismiss} style={StyleSheet.absoluteFill} />
        <View
          onAccessibilityEscape={onDismiss}
          style={[styles.panel, { paddingBottom: insets.bottom }]}
        >
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createStylesHook((colors) => ({
  scrim: {
    flex: 1,
    justifyContent: 'flex-end',
    backgroundColor: colors.scrim,
  },
  panel: {
    maxHeight: '85%',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: 16, paddingHorizontal: sizes.gutter, paddingTop: 24, paddingBottom: 12 },
}));
