import type { RecognizedLine, TextRecognition, TextRecognizer } from '@/services/textRecognizer';

import { SAMPLE_PAGES, type SamplePage } from '../samples/samplePages';
import type { ConditionsStore } from './conditions';

// Pixels of the simulated photo.
const MARGIN = 160;
const TEXT_WIDTH = 900;
const CHARACTER_WIDTH = 21;
const LINE_HEIGHT = 40;
const LINE_PITCH = 58;

function createLine(
  text: string,
  lineIndex: number,
  width: number,
  isCentered: boolean,
): RecognizedLine {
  const left = MARGIN + (isCentered ? (TEXT_WIDTH - width) / 2 : 0);
  const top = MARGIN + lineIndex * LINE_PITCH;
  const [right, bottom] = [left + width, top + LINE_HEIGHT];
  return {
    text,
    frame: { left, top, width, height: LINE_HEIGHT },
    cornerPoints: [
      { x: left, y: top },
      { x: right, y: top },
      { x: right, y: bottom },
      { x: left, y: bottom },
    ],
  };
}

function createCenteredLine(text: string, lineIndex: number): RecognizedLine {
  return createLine(text, lineIndex, text.length * CHARACTER_WIDTH, true);
}

/** Builds ML Kit's result for a justified page. */
export function recognizeSamplePage({
  runningHeader,
  bodyLines,
  pageNumber,
}: SamplePage): TextRecognition {
  const body = bodyLines.map((text, index) => {
    const isLastLine = index === bodyLines.length - 1;
    const width = isLastLine ? Math.min(TEXT_WIDTH, text.length * CHARACTER_WIDTH) : TEXT_WIDTH;
    return createLine(text, index + 2, width, false);
  });
  return {
    blocks: [
      ...(runningHeader === null ? [] : [{ lines: [createCenteredLine(runningHeader, 0)] }]),
      { lines: body },
      { lines: [createCenteredLine('THE END', bodyLines.length + 4)] },
      { lines: [createCenteredLine(pageNumber, bodyLines.length + 9)] },
    ],
  };
}

export function createFakeTextRecognizer(
  conditions: ConditionsStore,
  latencyMs: number,
): TextRecognizer {
  return {
    recognizeText: async () => {
      await new Promise((resolve) => setTimeout(resolve, latencyMs));
      const { page } = conditions.getState();
      return page === 'blank' ? { blocks: [] } : recognizeSamplePage(SAMPLE_PAGES[page]);
    },
  };
}
