import iconArt from '@assets/art/partner/app-icon.svg';
import { StyleSheet } from 'react-native';

import { radii } from '@/shared/theme/layout';

import { Artwork } from './Artwork';

export function AppIcon() {
  return <Artwork source={iconArt} style={styles.icon} />;
}

const styles = StyleSheet.create({
  icon: { width: 44, height: 44, borderRadius: radii.small },
});
