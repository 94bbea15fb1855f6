import type { TypesetLine } from '../../../dev/fakes/buildRecognition';
import { BODY, DRAFT, END_MARKER, HEADER, parseLines } from './fixtures';

describe('back matter', () => {
  it.each([
    'THE END',
    'T H E  E N D',
    'Finis.',
    'Koniec',
    'VÉGE',
    '完',
    'END OF VOL. II.',
    'Fin du tome premier',
    '* * *',
    'ee',
    '214',
    '— 214 —',
    'Printed in Malta by the Harbor Press.',
    'HARBOR PRESS, VALLETTA',
  ])('drops a centered "%s"', (text) => {
    const page = parseLines([...BODY, { text, align: 'center', gapLines: 1 }]);

    expect(page.draftClosingLine).toBe(DRAFT);
  });

  it.each([
    'Lisbon, March 1931.',
    'Wien, im Herbst 1902',
    '1914–1921',
    '* The lamp is now in a museum.',
  ])('drops a flush-left "%s"', (text) => {
    expect(parseLines([...BODY, { text, gapLines: 1 }]).draftClosingLine).toBe(DRAFT);
  });

  it.each(['1 See the preface.', 'The lamp is now in the town museum.'])(
    'drops "%s" in small type',
    (text) => {
      const footnote = { text, gapLines: 1, scale: 0.8 };

      expect(parseLines([...BODY, footnote]).draftClosingLine).toBe(DRAFT);
    },
  );

  it('drops a centered colophon in small type', () => {
    const text = 'Five hundred copies were bound in linen.';

    const page = parseLines([...BODY, { text, align: 'center', gapLines: 3, scale: 0.8 }]);

    expect(page.draftClosingLine).toBe(DRAFT);
  });

  it('drops prose after the end marker', () => {
    const page = parseLines([...BODY, END_MARKER, { text: 'Read on for a preview.', gapLines: 1 }]);

    expect(page.draftClosingLine).toBe(DRAFT);
  });

  it.each(['Nobody came.', 'She died in 1931.', 'Amen.', '“Fine.”', 'It was the end.'])(
    'keeps "%s" after a section break',
    (text) => {
      expect(parseLines([...BODY, { text, gapLines: 1 }, END_MARKER]).closingSentence).toBe(text);
    },
  );

  it('keeps a diary entry that starts with a number', () => {
    const page = parseLines([...BODY, { text: '12 June. The boats are home.', gapLines: 1 }]);

    expect(page.closingSentence).toBe('The boats are home.');
  });

  it('keeps a body that starts far below a chapter heading', () => {
    const text = 'Nobody ever came back to the harbor.';

    const page = parseLines([
      { text: 'EPILOGUE', align: 'center' },
      { text, gapLines: 8 },
    ]);

    expect(page.draftClosingLine).toBe(text);
  });

  it('keeps a last line that reads "the end."', () => {
    const page = parseLines(['She stayed with him in that house until', 'the end.']);

    expect(page.draftClosingLine).toBe('She stayed with him in that house until the end.');
  });

  it.each<[string, TypesetLine[]]>([
    ['no lines', []],
    ['blank lines', [' ', '']],
    ['only a page number', ['214']],
    ['only an end marker', [END_MARKER]],
    ['only a header and an end marker', [HEADER, END_MARKER]],
  ])('returns an empty result for %s', (_name, lines) => {
    expect(parseLines(lines)).toEqual({
      draftClosingLine: '',
      closingSentence: '',
      runningHeader: null,
      searchPhrases: [],
    });
  });
});
