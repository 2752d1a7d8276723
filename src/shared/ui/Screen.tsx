import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type PropsWithChildren, type ReactNode, use, useState } from 'react';
import { type ScrollViewProps, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { buildFadeGradient } from '@/shared/theme/colors';
import { sizes } from '@/shared/theme/layout';
import { createStylesHook } from '@/shared/theme/ThemeProvider';
import { ToastOutlet } from '@/shared/toast/ToastOutlet';

/** Keeps a focused field's counter and error message clear of the keyboard and the footer. */
const FIELD_CLEARANCE = 64;

interface ScreenProps extends PropsWithChildren {
  /** Fixed above the content. */
  header?: ReactNode;
  /** Fixed below the content, and above the keyboard while it is open. */
  footer?: ReactNode;
  /**
   * - `scroll`: the content scrolls between the gutters.
   * - `edgeToEdge`: the content scrolls under the status bar, and applies its own gutters.
   * - `list`: the content provides its own scroll view and gutters.
   */
  layout?: 'scroll' | 'edgeToEdge' | 'list';
  onScroll?: ScrollViewProps['onScroll'];
}

/** The frame of every screen. It owns the safe area, the keyboard, scrolling and the toast. */
export function Screen({ header, footer, layout = 'scroll', onScroll, children }: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const tabBarHeight = use(BottomTabBarHeightContext);
  const [footerHeight, setFooterHeight] = useState(0);
  const safeAreaStyle = {
    paddingTop: layout === 'edgeToEdge' ? 0 : insets.top,
    paddingBottom: tabBarHeight === undefined ? insets.bottom : 0,
  };

  return (
    <View style={[styles.screen, safeAreaStyle]}>
      {header}
      {layout === 'list' ? (
        <View style={styles.list}>{children}</View>
      ) : (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + FIELD_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          onScroll={onScroll}
          contentContainerStyle={[styles.content, layout === 'scroll' && styles.gutters]}
        >
          {children}
        </KeyboardAwareScrollView>
      )}
      <KeyboardStickyView offset={{ opened: tabBarHeight ?? insets.bottom }} style={styles.bottom}>
        <View style={styles.fade} />
        <ToastOutlet />
        {footer ? (
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, styles.gutters]}
          >
            {footer}
          </View>
        ) : null}
      </KeyboardStickyView>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  list: { flex: 1 },
  content: { flexGrow: 1, paddingBottom: 16 },
  gutters: { paddingHorizontal: sizes.gutter },
  bottom: { backgroundColor: colors.background },
  fade: {
    position: 'absolute',
    top: -sizes.scrollFade,
    width: '100%',
    height: sizes.scrollFade,
    backgroundImage: buildFadeGradient(colors.background),
    pointerEvents: 'none',
  },
  footer: { paddingTop: 8, paddingBottom: 12 },
}));
