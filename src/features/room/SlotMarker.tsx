import { View } from 'react-native';

import { radii, shadows } from '@/shared/theme/layout';
import { createStylesHook } from '@/shared/theme/ThemeProvider';
import { Icon } from '@/shared/ui/Icon';

import { useRoomLighting } from './useRoomLighting';

const BADGE_SIZE = 26;

/** Outlines a slot, with a badge for what picking it does. */
export function SlotMarker({ isCurrent, isOccupied }: { isCurrent: boolean; isOccupied: boolean }) {
  const styles = useStyles();
  const lighting = useRoomLighting();

  return (
    <View style={[styles.outline, styles[lighting], !isCurrent && styles.dashed]}>
      {isCurrent ? (
        <View style={[styles.badge, styles.cornerBadge, styles.currentBadge]}>
          <Icon name="check" size={15} color="onPrimary" />
        </View>
      ) : (
        <View style={[styles.badge, isOccupied && styles.cornerBadge]}>
          <Icon name={isOccupied ? 'repeat' : 'plus'} size={15} color="textOnLightArt" />
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  outline: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.small,
  },
  dashed: { borderStyle: 'dashed' },
  day: { borderColor: colors.primary },
  night: { borderColor: colors.textOnDarkArt },
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.textOnDarkArt,
    borderRadius: radii.full,
    backgroundColor: colors.textOnDarkArt,
    boxShadow: shadows.control,
  },
  cornerBadge: { position: 'absolute', top: -14, end: -6 },
  currentBadge: { backgroundColor: colors.primary },
}));
