import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { FocusedStatusBar } from '@/shared/navigation/FocusedStatusBar';
import { buildFadeGradient } from '@/shared/theme/colors';
import { sizes } from '@/shared/theme/layout';
import { useTheme } from '@/shared/theme/ThemeProvider';

import { Screen } from './Screen';

/** The scroll offset at which the artwork has mostly left the screen. */
const ART_SCROLL_DISTANCE = 150;

interface ArtScreenProps extends PropsWithChildren {
  /** The color along the artwork's top edge. */
  topColor: string;
  isArtDark: boolean;
  footer?: ReactNode;
}

/** A `Screen` that starts with artwork under the status bar, which stays legible on scroll. */
export function ArtScreen({ topColor, isArtDark, footer, children }: ArtScreenProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { height: screenHeight } = useSafeAreaFrame();
  const [isScrolled, setIsScrolled] = useState(false);
  const [isPastArt, setIsPastArt] = useState(false);
  const statusBarColor = isPastArt ? colors.background : topColor;

  return (
    <>
      <Screen
        layout="edgeToEdge"
        footer={footer}
        onScroll={({ nativeEvent: { contentOffset } }) => {
          setIsScrolled(contentOffset.y > 0);
          setIsPastArt(contentOffset.y > ART_SCROLL_DISTANCE);
        }}
      >
        {/* Fills the area that iOS reveals above the content on overscroll. */}
        <View
          style={[
            styles.fill,
            { top: -screenHeight, height: screenHeight, backgroundColor: topColor },
          ]}
        />
        {children}
      </Screen>
      {isScrolled && (
        <View style={styles.fill}>
          <View style={{ height: insets.top, backgroundColor: statusBarColor }} />
          <View
            style={{
              height: sizes.scrollFade,
              backgroundImage: buildFadeGradient(statusBarColor, 'top'),
            }}
          />
        </View>
      )}
      {!isPastArt && <FocusedStatusBar isOnDarkArt={isArtDark} />}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { position: 'absolute', top: 0, width: '100%', pointerEvents: 'none' },
});
