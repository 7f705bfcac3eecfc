import Ionicons from '@expo/vector-icons/Ionicons';
import { BarlowCondensed_700Bold } from '@expo-google-fonts/barlow-condensed/700Bold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';

import { FONTS } from './typography';

export const FONT_ASSETS = {
  ...Ionicons.font,
  [FONTS.regular]: Inter_400Regular,
  [FONTS.semiBold]: Inter_600SemiBold,
  [FONTS.extraBold]: Inter_800ExtraBold,
  [FONTS.figure]: BarlowCondensed_700Bold,
};
