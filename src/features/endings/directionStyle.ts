import { StyleSheet, type TextStyle } from 'react-native';

import { getTextDirection } from '@/lib/textDirection';

const styles = StyleSheet.create({
  ltr: { writingDirection: 'ltr', textAlign: 'left' },
  rtl: { writingDirection: 'rtl', textAlign: 'right' },
});

/** Aligns `text` to its own start edge. The default alignment follows the app's language. */
export function getDirectionStyle(text: string): TextStyle {
  return styles[getTextDirection(text)];
}
