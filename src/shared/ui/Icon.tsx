import Feather from '@expo/vector-icons/Feather';
import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { I18nManager, StyleSheet } from 'react-native';

import type { ColorName } from '@/shared/theme/colors';
import { useTheme } from '@/shared/theme/ThemeProvider';

type FeatherIconName = keyof typeof Feather.glyphMap;

/** Any Feather icon, or one of the Material icons that have no Feather equivalent. */
export type IconName =
  | FeatherIconName
  | Extract<
      keyof typeof MaterialIcons.glyphMap,
      'auto-awesome' | 'chair' | 'drag-indicator' | 'local-fire-department' | `sentiment-${string}`
    >;

export const iconFonts = { ...Feather.font, ...MaterialIcons.font };

const DIRECTIONAL_NAME = /-(left|right)$/;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

function isFeatherIcon(name: IconName): name is FeatherIconName {
  return name in Feather.glyphMap;
}

/** A decorative icon. The control that contains it provides the accessible label. */
export function Icon({ name, size = 20, color = 'text' }: IconProps) {
  const { colors } = useTheme();
  const style = I18nManager.isRTL && DIRECTIONAL_NAME.test(name) ? styles.mirrored : undefined;
  const props = { size, style, color: colors[color], 'aria-hidden': true };
  return isFeatherIcon(name) ? (
    <Feather name={name} {...props} />
  ) : (
    <MaterialIcons name={name} {...props} />
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
