import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';

/** Overrides the app's status bar style while the enclosing screen is focused. */
export function FocusedStatusBar({ isOnDarkArt }: { isOnDarkArt: boolean }) {
  return useIsFocused() ? <StatusBar style={isOnDarkArt ? 'light' : 'dark'} /> : null;
}
