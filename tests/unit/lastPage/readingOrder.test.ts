import fc from 'fast-check';

import { parseLastPage } from '@/features/capture/parseLastPage';
import type { RecognizedLine, TextRecognition } from '@/services/textRecognizer';

import { buildRecognition } from '../../../dev/fakes/buildRecognition';
import { mapLines, mapPoints, rotateRecognition } from '../../support/transformRecognition';
import { BODY, DRAFT, END_MARKER, ENDING_LINES, HEADER } from './fixtures';

const SEED = 7;
const PAGE = buildRecognition([
  HEADER,
  { text: '214', align: 'right', gapLines: -1 },
  ...BODY,
  END_MARKER,
]);
const EXPECTED = {
  draftClosingLine: DRAFT,
  closingSentence: 'She climbed the stairs to her narrow room and put out the lamp.',
  runningHeader: 'THE SALT ROAD',
  searchPhrases: [
    'Marguerite counted the lanterns along the breakwater',
    'Nobody remembered the harbormaster or his barometer',
  ],
};

function startCornersAtTopLeft({ text, cornerPoints = [] }: RecognizedLine) {
  const sums = cornerPoints.map(({ x, y }) => x + y);
  const index = sums.indexOf(Math.min(...sums));
  return { text, cornerPoints: [...cornerPoints.slice(index), ...cornerPoints.slice(0, index)] };
}

function splitIntoSingleLineBlocks({ blocks }: TextRecognition) {
  return { blocks: blocks.flatMap((block) => block.lines.map((line) => ({ lines: [line] }))) };
}

describe('reading order', () => {
  it('is independent of block order', () => {
    const permutations = fc.shuffledSubarray(PAGE.blocks, { minLength: PAGE.blocks.length });

    fc.assert(
      fc.property(permutations, (blocks) => {
        expect(parseLastPage({ blocks })).toEqual(EXPECTED);
      }),
      { seed: SEED },
    );
  });

  it.each<[string, (line: RecognizedLine) => RecognizedLine]>([
    ['frame and cornerPoints', (line) => line],
    ['only frame', ({ text, frame }) => ({ text, frame })],
    ['only cornerPoints', ({ text, cornerPoints }) => ({ text, cornerPoints })],
    ['cornerPoints in image order', startCornersAtTopLeft],
  ])('is independent of rotation, skew and swapped axes with %s', (_name, mapLine) => {
    const turns = fc.constantFrom(0, 90, 180, 270);
    const skews = fc.integer({ min: -8, max: 8 });

    fc.assert(
      fc.property(turns, skews, fc.boolean(), (turn, skew, hasSwappedAxes) => {
        const page = hasSwappedAxes ? mapPoints(PAGE, ({ x, y }) => ({ x: y, y: x })) : PAGE;

        const result = parseLastPage(mapLines(rotateRecognition(page, turn + skew), mapLine));

        expect(result).toEqual(EXPECTED);
      }),
      { seed: SEED },
    );
  });

  it('is inferred from the text when every block has one line', () => {
    const page = splitIntoSingleLineBlocks(rotateRecognition(PAGE, 180));

    expect(parseLastPage(page)).toEqual(EXPECTED);
  });

  it('merges a line that was split at a wide space', () => {
    const page = buildRecognition([
      'She climbed the stairs to her narrow',
      { text: 'put out the lamp.', indentChars: 12 },
      { text: 'room and', gapLines: -1 },
    ]);

    expect(parseLastPage(page).draftClosingLine).toBe(EXPECTED.closingSentence);
  });

  it.each([0, 180])('positions a line without geometry by its block at %i degrees', (degrees) => {
    const page = mapLines(rotateRecognition(PAGE, degrees), (line) =>
      line.text === ENDING_LINES[1] ? { text: line.text } : line,
    );

    expect(parseLastPage(page)).toEqual(EXPECTED);
  });

  it('is the result order, with the header withheld, when no line has geometry', () => {
    const page = mapLines(PAGE, ({ text }) => ({ text }));

    expect(parseLastPage(page)).toEqual({ ...EXPECTED, runningHeader: null });
  });
});

describe('uncertain reading order', () => {
  it('withholds the ending of every block when shuffled blocks have no geometry', () => {
    const blocks = [ENDING_LINES, ['It rained.', 'It snowed.', 'It thawed.']].map((texts) => ({
      lines: texts.map((text) => ({ text })),
    }));

    expect(parseLastPage({ blocks }).searchPhrases).toEqual([]);
  });

  it('withholds all phrases when the page reads equally well upside down', () => {
    const page = buildRecognition([
      'The boats came in on the late tide.',
      'The men went home along the harbor wall.',
      'The gulls moved over to the far shore.',
      'The keeper climbed up and lit his lamp.',
    ]);

    expect(parseLastPage(splitIntoSingleLineBlocks(page)).searchPhrases).toEqual([]);
  });
});
