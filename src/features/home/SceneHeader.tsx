import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import type { LocalDate } from '@/domain/dates';
import type { DayPeriod } from '@/domain/times';
import { CoinBalance } from '@/features/coins/CoinBalance';
import { HomePartner } from '@/features/partner/HomePartner';
import { formatLongDate } from '@/shared/format/dates';
import { buildFadeGradient, skyColors } from '@/shared/theme/colors';
import { sizes } from '@/shared/theme/layout';
import { createStylesHook } from '@/shared/theme/ThemeProvider';
import { Artwork } from '@/shared/ui/Artwork';
import { Text } from '@/shared/ui/Text';

import { SCENES } from './scenes';

// In the artwork's coordinates.
const ART_WIDTH = 390;
const ART_HEIGHT = 260;
const ART_HEIGHT_BEHIND_CARD = 64;
const LANDSCAPE_HEIGHT = 80;
const PARTNER_SIZE = 100;

/** On a narrower screen, the coin balance moves up to stay clear of the greeting. */
const MIN_SHARED_ROW_WIDTH = 360;

export function SceneHeader({ period, today }: { period: DayPeriod; today: LocalDate }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useSafeAreaFrame();
  const { fontScale } = useWindowDimensions();
  const scale = width / ART_WIDTH;
  const coinsOffset = width >= MIN_SHARED_ROW_WIDTH * fontScale ? 16 : 2;
  const { art, greeting, isDark } = SCENES[period];
  const textColor = isDark ? 'textOnDarkArt' : 'textOnLightArt';

  return (
    <View
      style={{
        paddingTop: insets.top + 18,
        paddingBottom: LANDSCAPE_HEIGHT * scale,
        backgroundColor: skyColors[period],
      }}
    >
      <View
        style={[
          styles.backdrop,
          { height: ART_HEIGHT * scale, bottom: -ART_HEIGHT_BEHIND_CARD * scale },
        ]}
      >
        <Artwork source={art} contentFit="cover" style={styles.art} />
        <View style={[styles.fade, { height: ART_HEIGHT_BEHIND_CARD * scale }]} />
      </View>
      <HomePartner size={PARTNER_SIZE * scale} />
      <View style={styles.texts}>
        <Text variant="captionMedium" color={textColor} maxFontSizeMultiplier={1.4}>
          {formatLongDate(today)}
        </Text>
        <Text role="heading" variant="display" color={textColor}>
          {greeting}
        </Text>
      </View>
      <View style={[styles.coins, { top: insets.top + coinsOffset }]}>
        <CoinBalance />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  backdrop: { position: 'absolute', width: '100%', pointerEvents: 'none' },
  art: { flex: 1 },
  fade: {
    position: 'absolute',
    bottom: -1,
    width: '100%',
    backgroundImage: buildFadeGradient(colors.background),
  },
  texts: { paddingHorizontal: sizes.gutter },
  coins: { position: 'absolute', end: sizes.gutter },
}));
