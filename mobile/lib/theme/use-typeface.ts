import { IBMPlexSans_400Regular } from '@expo-google-fonts/ibm-plex-sans/400Regular'
import { IBMPlexSans_600SemiBold } from '@expo-google-fonts/ibm-plex-sans/600SemiBold'
import { useFonts } from 'expo-font'
import { fonts } from './tokens'

/** Whether text can be drawn: the typeface has loaded, or will not. */
export function useTypeface(): boolean {
  const [loaded, error] = useFonts({
    [fonts.regular]: IBMPlexSans_400Regular,
    [fonts.strong]: IBMPlexSans_600SemiBold,
  })
  return loaded || error !== null
}
