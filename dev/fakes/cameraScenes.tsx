import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { fonts } from '@/theme/typography';

import type { SamplePage } from '../samples/samplePages';

export function PageScene({ page }: { page: SamplePage | null }): ReactElement {
  return (
    <View style={styles.table}>
      <View style={styles.page}>
        {page && (
          <>
            <Text style={styles.pageLabel}>{page.runningHeader}</Text>
            <Text style={styles.pageBody}>{page.bodyLines.join('\n')}</Text>
            <Text style={[styles.pageLabel, styles.endMarker]}>THE END</Text>
            <Text style={styles.pageLabel}>{page.pageNumber}</Text>
          </>
        )}
      </View>
    </View>
  );
}

/** The bars are decorative: they vary with `code` but do not encode it. */
export function BackCoverScene({ code }: { code: string | null }): ReactElement {
  const barWidths = Array.from(code ?? '', Number).flatMap((digit) => [
    1 + (digit % 3),
    1,
    1 + (digit % 4),
  ]);
  return (
    <View style={styles.table}>
      <View style={styles.backCover}>
        <Text style={styles.blurb}>“I declare after all there is no enjoyment like reading!”</Text>
        {code !== null && (
          <View style={styles.label}>
            <View style={styles.bars}>
              {barWidths.map((width, index) => (
                <View key={index} style={[styles.bar, { width }]} />
              ))}
            </View>
            <Text style={styles.digits}>{code}</Text>
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  table: {
    flex: 1,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: 120,
    backgroundColor: '#33271c',
  },
  page: {
    alignItems: 'center',
    gap: 18,
    width: 300,
    height: 420,
    padding: 24,
    backgroundColor: '#e8dec8',
    boxShadow: 'inset 26px 0 26px -20px #a8987a, 0 10px 30px #0008',
    transform: [{ rotate: '-1.5deg' }],
  },
  pageLabel: { fontFamily: fonts.serif, fontSize: 8, letterSpacing: 2, color: '#3a3226' },
  pageBody: { fontFamily: fonts.serif, fontSize: 11, lineHeight: 17, color: '#2b251c' },
  endMarker: { flex: 1 },
  backCover: {
    alignItems: 'center',
    gap: 96,
    width: 340,
    height: 520,
    padding: 36,
    borderRadius: 6,
    backgroundColor: '#5a2a32',
    boxShadow: '0 10px 30px #0008',
    transform: [{ rotate: '1.5deg' }, { translateY: 28 }],
  },
  blurb: {
    fontFamily: fonts.serifItalic,
    fontSize: 19,
    lineHeight: 30,
    textAlign: 'center',
    color: '#ecd5c5',
  },
  label: { alignItems: 'center', gap: 4, padding: 14, borderRadius: 3, backgroundColor: '#faf7f0' },
  bars: { flexDirection: 'row', gap: 2.5 },
  bar: { height: 70, backgroundColor: '#17130f' },
  digits: { fontFamily: fonts.mono, fontSize: 13, letterSpacing: 4, color: '#17130f' },
});
