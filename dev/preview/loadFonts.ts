import { loadAsync } from 'expo-font';

import { fonts } from '@/theme/typography';

import geistMedium from '../../assets/fonts/Geist-Medium.ttf';
import geistRegular from '../../assets/fonts/Geist-Regular.ttf';
import geistSemiBold from '../../assets/fonts/Geist-SemiBold.ttf';
import geistMonoMedium from '../../assets/fonts/GeistMono-Medium.ttf';
import literataItalic from '../../assets/fonts/Literata-Italic.ttf';
import literataRegular from '../../assets/fonts/Literata-Regular.ttf';
import literataSemiBold from '../../assets/fonts/Literata-SemiBold.ttf';

/** Registers the fonts that the native projects link. */
export function loadFonts(): Promise<void> {
  return loadAsync({
    [fonts.serif]: literataRegular,
    [fonts.serifItalic]: literataItalic,
    [fonts.serifSemiBold]: literataSemiBold,
    [fonts.sans]: geistRegular,
    [fonts.sansMedium]: geistMedium,
    [fonts.sansSemiBold]: geistSemiBold,
    [fonts.mono]: geistMonoMedium,
  });
}
