import { Outfit_400Regular } from '@expo-google-fonts/outfit/400Regular';
import { Outfit_500Medium } from '@expo-google-fonts/outfit/500Medium';
import { Outfit_600SemiBold } from '@expo-google-fonts/outfit/600SemiBold';
import { Outfit_700Bold } from '@expo-google-fonts/outfit/700Bold';
import { StyleSheet } from 'react-native';

export const textFonts = {
  Outfit_400Regular,
  Outfit_500Medium,
  Outfit_600SemiBold,
  Outfit_700Bold,
};

const regular = 'Outfit_400Regular';
const medium = 'Outfit_500Medium';
const semiBold = 'Outfit_600SemiBold';
const bold = 'Outfit_700Bold';

export const typography = StyleSheet.create({
  hero: { fontFamily: bold, fontSize: 46, lineHeight: 56, letterSpacing: -1 },
  display: { fontFamily: bold, fontSize: 30, lineHeight: 36, letterSpacing: -0.5 },
  title: { fontFamily: semiBold, fontSize: 23, lineHeight: 29, letterSpacing: -0.25 },
  heading: { fontFamily: semiBold, fontSize: 18, lineHeight: 24 },
  label: { fontFamily: semiBold, fontSize: 17, lineHeight: 22 },
  input: { fontFamily: regular, fontSize: 17 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 22 },
  bodyMedium: { fontFamily: medium, fontSize: 16, lineHeight: 22 },
  chip: { fontFamily: medium, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
  captionMedium: { fontFamily: medium, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: medium, fontSize: 12, lineHeight: 16 },
  axis: { fontFamily: regular, fontSize: 10, lineHeight: 12 },
  overline: {
    fontFamily: semiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
});

export type TextVariant = keyof typeof typography;
