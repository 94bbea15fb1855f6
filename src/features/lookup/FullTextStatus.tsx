import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { layout } from '@/theme/layout';
import { useTheme } from '@/theme/theme';

import type { BookLookup } from './useBookLookup';

/** The progress of a page lookup's full-text search, with Search longer and its Cancel button. */
export function FullTextStatus({ lookup }: { lookup: BookLookup }): ReactElement | null {
  const { colors } = useTheme();
  if (lookup.fullTextStatus === 'settled') return null;

  if (lookup.fullTextStatus === 'timed-out') {
    return (
      <Notice
        tone="info"
        title="Searching inside books is slow"
        message="It can take up to 45 seconds to find a page."
        action={{ label: 'Search longer', onPress: lookup.startLongSearch }}
      />
    );
  }

  const isLongSearch = lookup.fullTextStatus === 'searching-longer';
  return (
    <View style={layout.row}>
      <ActivityIndicator aria-hidden color={colors.accent} />
      <AppText variant="small" color="textSecondary" style={layout.fill}>
        {isLongSearch ? 'Searching inside books, for up to 45 seconds…' : 'Searching inside books…'}
      </AppText>
      {isLongSearch && <Button variant="text" label="Cancel" onPress={lookup.cancelLongSearch} />}
    </View>
  );
}
