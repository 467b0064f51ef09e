import { Caveat_500Medium } from '@expo-google-fonts/caveat/500Medium';
import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { Fraunces_400Regular } from '@expo-google-fonts/fraunces/400Regular';
import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';

/** One family per weight: Android falls back to the system font when `fontWeight` is also set. */
export const FONTS = {
  display: 'Fraunces_600SemiBold',
  serif: 'Fraunces_400Regular',
  script: 'Caveat_500Medium',
  regular: 'Figtree_400Regular',
  semiBold: 'Figtree_600SemiBold',
  bold: 'Figtree_700Bold',
} as const;

export const FONT_ASSETS = {
  Fraunces_600SemiBold,
  Fraunces_400Regular,
  Caveat_500Medium,
  Figtree_400Regular,
  Figtree_600SemiBold,
  Figtree_700Bold,
};
