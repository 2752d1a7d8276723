import { useNavigation } from '@react-navigation/native';

/** Returns a `goBack` that ignores a second tap made while the screen or sheet is closing. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}
