import TextQuote from 'lucide-react-native/icons/text-quote';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ThemedTextInput } from '@/components/ThemedTextInput';
import type { PageText } from '@/domain/lookupQuery';
import { spacing } from '@/theme/metrics';
import { typography } from '@/theme/typography';

import { getDirectionStyle } from '../directionStyle';
import { updateDraft, useEditorState, useEditorStore } from './editorStore';

const MIN_LINE_COUNT = 3;

/** Returns the other recognized text. After an edit there is none, so no typed word is replaced. */
function getAlternative(text: string, pageText?: PageText): { label: string; text: string } | null {
  if (!pageText || pageText.lastLines === pageText.closingSentence) return null;
  if (text === pageText.lastLines)
    return { label: 'Use the whole closing sentence', text: pageText.closingSentence };
  if (text === pageText.closingSentence)
    return { label: 'Use the last three lines', text: pageText.lastLines };
  return null;
}

export function ClosingLineInput({ pageText }: { pageText: PageText | undefined }): ReactElement {
  const store = useEditorStore();
  const text = useEditorState(({ draft }) => draft.closingLine);
  const alternative = getAlternative(text, pageText);
  const setText = (closingLine: string): void => updateDraft(store, { closingLine });

  return (
    <View style={styles.container}>
      <AppText aria-hidden variant="caption" color="textSecondary">
        Closing line
      </AppText>
      {alternative && (
        <View style={styles.alternative}>
          <Button
            variant="text"
            icon={TextQuote}
            label={alternative.label}
            onPress={() => setText(alternative.text)}
          />
        </View>
      )}
      <ThemedTextInput
        aria-label="Closing line"
        placeholder="The last words on the last page…"
        autoFocus
        multiline
        scrollEnabled={false}
        autoComplete="off"
        importantForAutofill="no"
        value={text}
        onChangeText={setText}
        style={[styles.input, getDirectionStyle(text)]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, gap: spacing.md },
  alternative: { alignItems: 'flex-start', marginVertical: -spacing.sm },
  input: {
    ...typography.editor,
    flexGrow: 1,
    minHeight: MIN_LINE_COUNT * typography.editor.lineHeight,
    verticalAlign: 'top',
  },
});
