import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { EggScreen } from '@/features/partner/EggScreen';
import { GrowthSummary } from '@/features/partner/GrowthSummary';
import { useHasPartner, usePartner } from '@/features/partner/queries';
import { TalkingPartner } from '@/features/partner/TalkingPartner';
import { useNewStageEffect } from '@/features/partner/useNewStageEffect';
import { useOwnedItems } from '@/features/room/queries';
import { RoomView } from '@/features/room/RoomView';
import { useRoomLighting } from '@/features/room/useRoomLighting';
import { SelectedTabOnly } from '@/shared/navigation/SelectedTabOnly';
import { roomWallColors } from '@/shared/theme/colors';
import { sizes } from '@/shared/theme/layout';
import { ArtScreen } from '@/shared/ui/ArtScreen';
import { Button } from '@/shared/ui/Button';

export function RaiseScreen() {
  if (!useHasPartner()) return <EggScreen />;
  return (
    <SelectedTabOnly>
      <PartnerRoom />
    </SelectedTabOnly>
  );
}

function PartnerRoom() {
  const navigation = useNavigation();
  const partner = usePartner();
  const ownedItems = useOwnedItems();
  const lighting = useRoomLighting();
  useNewStageEffect((stage) => navigation.navigate('StageCelebration', { stage }));

  if (!partner) return null;
  return (
    <ArtScreen
      topColor={roomWallColors[lighting]}
      isArtDark={lighting === 'night'}
      footer={
        <Button
          icon="chair"
          label="Decorate the room"
          onPress={() => navigation.navigate('RoomEditor')}
        />
      }
    >
      <RoomView
        placements={ownedItems}
        renderPartner={(size) => <TalkingPartner partner={partner} size={size} />}
      />
      <View style={styles.content}>
        <GrowthSummary partner={partner} />
      </View>
    </ArtScreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: sizes.gutter },
});
