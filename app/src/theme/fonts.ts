// Imported by weight, so that the other weights stay out of the bundle.
import { Montserrat_600SemiBold } from '@expo-google-fonts/montserrat/600SemiBold';
import { Outfit_400Regular } from '@expo-google-fonts/outfit/400Regular';
import { Poppins_700Bold } from '@expo-google-fonts/poppins/700Bold';
import { useFonts } from 'expo-font';

/** True once text can be drawn. If the fonts fail to load, the system's stand in. */
export function useBundledFonts(): boolean {
  const [loaded, error] = useFonts({ Montserrat_600SemiBold, Outfit_400Regular, Poppins_700Bold });
  return loaded || error !== null;
}
