import { JetBrainsMono_400Regular } from '@expo-google-fonts/jetbrains-mono/400Regular';
import { Sora_400Regular } from '@expo-google-fonts/sora/400Regular';
import { Sora_600SemiBold } from '@expo-google-fonts/sora/600SemiBold';
import { Sora_700Bold } from '@expo-google-fonts/sora/700Bold';

import type { FontFamily } from './tokens';

/** The bundled fonts by family name, for expo-font's `useFonts`. */
export const FONTS: Record<FontFamily, number> = {
  Sora_400Regular,
  Sora_600SemiBold,
  Sora_700Bold,
  JetBrainsMono_400Regular,
};
