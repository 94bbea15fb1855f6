import { parseLastPage } from '@/features/capture/parseLastPage';

import { buildRecognition, type TypesetLine } from '../../../dev/fakes/buildRecognition';
import { mapPoints } from '../../support/transformRecognition';
import { BODY, DRAFT, ENDING_LINES, OPENING_LINES } from './fixtures';

const FRAGMENTS = Array.from({ length: 14 }, () => 'ing of the');

function parseSpread(lines: TypesetLine[], facingLines: TypesetLine[], offsetPx: number) {
  const facingPage = mapPoints(buildRecognition(facingLines), ({ x, y }) => ({
    x: x + offsetPx,
    y,
  }));
  return parseLastPage({ blocks: [...buildRecognition(lines).blocks, ...facingPage.blocks] });
}

describe('facing page', () => {
  it.each([-350, 1200])('drops an edge at an offset of %i px', (offsetPx) => {
    expect(parseSpread(BODY, FRAGMENTS, offsetPx).draftClosingLine).toBe(DRAFT);
  });

  it('drops an edge that is wider than a one-line body', () => {
    expect(parseSpread(['lamp.'], FRAGMENTS, -350).draftClosingLine).toBe('lamp.');
  });

  it('drops half a page beside a one-line body', () => {
    const text = 'She climbed the stairs and put out the lamp.';
    const halfLines = FRAGMENTS.map((fragment) => `${fragment} harbor wall and`);

    expect(parseSpread([text], halfLines, -700).draftClosingLine).toBe(text);
  });

  it('selects the shorter of two whole pages', () => {
    expect(parseSpread(ENDING_LINES, OPENING_LINES, -1300).draftClosingLine).toBe(DRAFT);
  });
});
