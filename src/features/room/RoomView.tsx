import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Placement } from '@/domain/room';
import { CoinBalance } from '@/features/coins/CoinBalance';
import { roomWallColors } from '@/shared/theme/colors';
import { radii, sizes } from '@/shared/theme/layout';
import { createStylesHook } from '@/shared/theme/ThemeProvider';

import { RoomArtwork } from './RoomArtwork';
import {
  buildRectangleStyle,
  PARTNER_RECTANGLE,
  ROOM_HEIGHT,
  ROOM_WIDTH,
  SLOTS_BOTTOM,
  SLOTS_TOP,
} from './roomLayout';
import { useRoomLighting } from './useRoomLighting';

interface RoomViewProps extends PropsWithChildren {
  placements: readonly Placement[];
  renderPartner: (size: number) => ReactNode;
  /** A control in the top corner opposite the coin balance. */
  leading?: ReactNode;
}

/**
 * The top of a screen: the room from edge to edge, the coin balance, and the rounded edge of the
 * content below. `children` overlay the artwork.
 */
export function RoomView({ placements, renderPartner, leading, children }: RoomViewProps) {
  const styles = useStyles();
  const lighting = useRoomLighting();
  const insets = useSafeAreaInsets();
  const scale = useSafeAreaFrame().width / ROOM_WIDTH;
  // The bare wall is extended or cropped, so that the slots start right below the toolbar.
  const marginTop = insets.top + sizes.touchTarget - SLOTS_TOP * scale;

  return (
    <View style={[styles.container, { backgroundColor: roomWallColors[lighting] }]}>
      <View style={[styles.toolbar, { top: insets.top + 4 }]}>
        <View>{leading}</View>
        <CoinBalance />
      </View>
      <View style={{ marginTop, height: ROOM_HEIGHT * scale }}>
        <RoomArtwork placements={placements} isNight={lighting === 'night'} />
        <View style={buildRectangleStyle(PARTNER_RECTANGLE)}>
          {renderPartner(PARTNER_RECTANGLE.width * scale)}
        </View>
        <View style={[styles.contentEdge, { top: SLOTS_BOTTOM * scale }]} />
        {children}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  // `contentEdge` is taller than the gutter, so the content starts slightly inside it.
  container: { marginBottom: -4 },
  toolbar: {
    position: 'absolute',
    zIndex: 1,
    start: 16,
    end: sizes.gutter,
    height: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  contentEdge: {
    position: 'absolute',
    width: '100%',
    height: radii.sheet,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
}));
