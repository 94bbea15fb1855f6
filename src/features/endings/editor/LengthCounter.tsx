import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { MAX_CLOSING_LINE_LENGTH } from '@/domain/ending';
import { spacing } from '@/theme/metrics';

import { useEditorState } from './editorStore';

const MIN_COUNTED_LENGTH = 1800;

export function LengthCounter(): ReactElement | null {
  const length = useEditorState(({ validation }) => validation.closingLineLength);
  if (length < MIN_COUNTED_LENGTH) return null;
  return (
    <AppText
      variant="caption"
      color={length > MAX_CLOSING_LINE_LENGTH ? 'danger' : 'textSecondary'}
      isCentered
      style={styles.counter}
    >
      {length.toLocaleString('en')} of {MAX_CLOSING_LINE_LENGTH.toLocaleString('en')} characters
    </AppText>
  );
}

const styles = StyleSheet.create({ counter: { paddingBottom: spacing.sm } });
