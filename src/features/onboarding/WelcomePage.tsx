import partnerArt from '@assets/art/partner/adult-happy.svg';
import sceneArt from '@assets/art/scenes/scene-morning.svg';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { buildFadeGradient, skyColors } from '@/shared/theme/colors';
import { sizes } from '@/shared/theme/layout';
import { createStylesHook } from '@/shared/theme/ThemeProvider';
import { ArtScreen } from '@/shared/ui/ArtScreen';
import { Artwork } from '@/shared/ui/Artwork';
import { Button } from '@/shared/ui/Button';
import { Text } from '@/shared/ui/Text';

import type { OnboardingPageProps } from './routes';

/** The height that the texts and the footer need below the scene. */
const CONTENT_HEIGHT = 364;
const MIN_SCENE_HEIGHT = 280;

export function WelcomePage({ navigation }: OnboardingPageProps) {
  const styles = useStyles();
  const sceneHeight = Math.max(MIN_SCENE_HEIGHT, useSafeAreaFrame().height - CONTENT_HEIGHT);

  return (
    <ArtScreen
      topColor={skyColors.morning}
      isArtDark={false}
      footer={
        <>
          <Button label="Get started" onPress={() => navigation.navigate('DailySchedule')} />
          <Text variant="caption" color="textSecondary" isCentered style={styles.footnote}>
            No account needed.
          </Text>
        </>
      }
    >
      <View style={{ height: sceneHeight }}>
        <Artwork
          source={sceneArt}
          contentFit="cover"
          contentPosition="right"
          style={styles.scene}
        />
        <View style={styles.fade} />
        <Artwork source={partnerArt} style={styles.partner} />
      </View>
      <View style={styles.texts}>
        <Text role="heading" variant="hero" isCentered>
          Waddle
        </Text>
        <Text color="textSecondary" isCentered style={styles.tagline}>
          One thing a day, one small step at a time. Small steps still get you there.
        </Text>
      </View>
    </ArtScreen>
  );
}

const useStyles = createStylesHook((colors) => ({
  scene: { flex: 1 },
  fade: {
    position: 'absolute',
    bottom: -1,
    width: '100%',
    height: '19%',
    backgroundImage: buildFadeGradient(colors.background),
  },
  partner: { position: 'absolute', bottom: '10%', width: '100%', height: '50%' },
  texts: { flexGrow: 1, justifyContent: 'center', gap: 8, paddingHorizontal: sizes.gutter },
  tagline: { alignSelf: 'center', maxWidth: 310 },
  footnote: { marginTop: 12 },
}));
