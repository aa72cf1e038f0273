import { Figtree_300Light } from '@expo-google-fonts/figtree/300Light';
import { Figtree_500Medium } from '@expo-google-fonts/figtree/500Medium';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { Figtree_800ExtraBold } from '@expo-google-fonts/figtree/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';

/** Returns true once the bundled fonts have loaded, or have failed and left the system font in use. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    Figtree_300Light,
    Figtree_500Medium,
    Figtree_600SemiBold,
    Figtree_700Bold,
    Figtree_800ExtraBold,
    ...Ionicons.font,
  });
  return isLoaded || error !== null;
}
