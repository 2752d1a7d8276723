import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { getStage } from '@/domain/partner';
import type { Partner } from '@/repositories/partner';
import { useShowToast } from '@/shared/toast/ToastProvider';
import { Touchable } from '@/shared/ui/Touchable';

import { CheeringPartner } from './CheeringPartner';
import { BOTTOM_MARGIN_FRACTION, CLOSE_UP_SCALES } from './partnerArt';
import { usePartner } from './queries';
import { formatStageHeadline } from './stageTexts';
import { useIsAsleep } from './useIsAsleep';
import { useNewStageEffect } from './useNewStageEffect';

/** The partner, once received, standing on the bottom edge of its parent. */
export function HomePartner({ size }: { size: number }) {
  const partner = usePartner();
  return (
    partner && <RaiseLink partner={partner} size={size * CLOSE_UP_SCALES[getStage(partner)]} />
  );
}

function RaiseLink({ partner, size }: { partner: Partner; size: number }) {
  const navigation = useNavigation();
  const showToast = useShowToast();
  const isAsleep = useIsAsleep();
  const openRaise = () => navigation.navigate('Tabs', { screen: 'Raise' }, { pop: true });

  useNewStageEffect(
    (stage) =>
      showToast({
        message: formatStageHeadline(partner.name, stage),
        action: { label: 'Visit', onPress: openRaise },
      }),
    { skipsInitialStage: true },
  );

  return (
    <Touchable
      aria-label={`Visit ${partner.name}`}
      onPress={openRaise}
      style={[styles.link, { bottom: -size * BOTTOM_MARGIN_FRACTION }]}
    >
      {/* The sleeping pose includes letters, which must not be mirrored. */}
      <View style={!isAsleep && styles.mirrored}>
        <CheeringPartner growth={partner} size={size} triggerCount={partner.growthPoints} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { position: 'absolute', end: 20 },
  mirrored: { transform: [{ scaleX: -1 }] },
});
