import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { radii } from '@/shared/theme/layout';
import { createStylesHook } from '@/shared/theme/ThemeProvider';
import { Illustration, type IllustrationName } from '@/shared/ui/Illustration';
import { Screen } from '@/shared/ui/Screen';
import { ScreenTitle } from '@/shared/ui/ScreenTitle';
import { TopBar } from '@/shared/ui/TopBar';

const PAGE_NUMBERS = [1, 2, 3] as const;
const MIN_TALL_SCREEN_HEIGHT = 700;

interface OnboardingPageLayoutProps extends PropsWithChildren {
  pageNumber: (typeof PAGE_NUMBERS)[number];
  illustration?: IllustrationName;
  title: string;
  subtitle: string;
  footer: ReactNode;
}

/** The layout of the pages after the welcome. */
export function OnboardingPage({
  pageNumber,
  illustration,
  title,
  subtitle,
  footer,
  children,
}: OnboardingPageLayoutProps) {
  const styles = useStyles();
  const isTallScreen = useSafeAreaFrame().height >= MIN_TALL_SCREEN_HEIGHT;
  const pageIndicator = (
    <View
      accessible
      role="img"
      aria-label={`Page ${pageNumber} of ${PAGE_NUMBERS.length}`}
      style={styles.dots}
    >
      {PAGE_NUMBERS.map((number) => (
        <View
          key={number}
          style={[
            styles.dot,
            number <= pageNumber && styles.reachedDot,
            number === pageNumber && styles.currentDot,
          ]}
        />
      ))}
    </View>
  );

  return (
    <Screen header={<TopBar center={pageIndicator} />} footer={footer}>
      {illustration && (
        <View style={isTallScreen ? styles.tallIllustration : styles.illustration}>
          <Illustration name={illustration} height={isTallScreen ? 188 : 88} />
        </View>
      )}
      <ScreenTitle title={title} subtitle={subtitle} />
      <View style={isTallScreen && styles.content}>{children}</View>
    </Screen>
  );
}

const useStyles = createStylesHook((colors) => ({
  dots: { flexDirection: 'row', gap: 6 },
  dot: { width: 8, height: 8, borderRadius: radii.full, backgroundColor: colors.border },
  reachedDot: { backgroundColor: colors.primary },
  currentDot: { width: 24 },
  illustration: { marginBottom: 12 },
  tallIllustration: { marginTop: 16, marginBottom: 22 },
  content: { marginTop: 8 },
}));
