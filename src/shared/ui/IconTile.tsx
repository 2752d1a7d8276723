import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/shared/theme/colors';
import { radii } from '@/shared/theme/layout';
import { useTheme } from '@/shared/theme/ThemeProvider';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  color: ColorName;
  backgroundColor: ColorName;
}

export function IconTile({ icon, color, backgroundColor }: IconTileProps) {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: colors[backgroundColor] }]}>
      <Icon name={icon} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.small,
  },
});
